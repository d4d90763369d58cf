import { type ReactElement, useMemo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { edgeArrowPath, type TraceScale } from '../../charts';
import { HOP_MS, type Phrase, TRACE_MS, type TraceStroke } from '../../pitch';
import { useLiveStore } from '../../stores';
import { useTheme } from '../../theme';
import { PhraseBars } from '../PhraseBars';
import { type Plot, PlotLayer } from '../PlotLayer';
import { TraceLine } from '../TraceLine';

const HEAD_RADIUS = 5;
const NO_PHRASES: readonly Phrase[] = [];

function NewestPoint({ stroke, scale }: { stroke: TraceStroke; scale: TraceScale }): ReactElement {
  const { colors } = useTheme();
  const last = stroke.hz.length - 1;
  const x = (stroke.startMs + last * HOP_MS) * scale.pxPerMs;
  const y = scale.yOf(stroke.hz[last]);
  const arrow = edgeArrowPath(x, y, scale.height, HEAD_RADIUS);
  if (arrow) return <Path d={arrow} fill={colors.accent} />;
  return <Circle testID="trace-head" cx={x} cy={y} r={HEAD_RADIUS} fill={colors.accent} />;
}

/** The only part of Live that is drawn on every chunk. */
export function ScrollingTrace({ plot }: { plot: Plot }): ReactElement {
  const strokes = useLiveStore((state) => state.strokes);
  const phrases = useLiveStore((state) => (state.strokes.length > 0 ? state.phrases : NO_PHRASES));
  // An empty trace has nothing to scroll.
  const nowMs = useLiveStore((state) => (state.strokes.length > 0 ? state.nowMs : 0));
  const scale = useMemo<TraceScale>(
    () => ({ pxPerMs: (plot.width - HEAD_RADIUS) / TRACE_MS, height: plot.height, yOf: plot.yOf }),
    [plot],
  );

  return (
    <PlotLayer plot={plot}>
      <G transform={[1, 0, 0, 1, (TRACE_MS - nowMs) * scale.pxPerMs, 0]}>
        <PhraseBars phrases={phrases} scale={scale} />
        {strokes.map((stroke) => (
          <TraceLine key={stroke.startMs} stroke={stroke} scale={scale} />
        ))}
        {strokes.length > 0 && <NewestPoint stroke={strokes[strokes.length - 1]} scale={scale} />}
      </G>
    </PlotLayer>
  );
}
