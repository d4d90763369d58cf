import { memo, type ReactElement, useMemo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { type TraceScale } from '../../charts';
import { HOP_MS, TRACE_MS, type TraceStroke } from '../../pitch';
import { useLiveStore } from '../../stores';
import { MEDIAN_PEN, useTheme } from '../../theme';
import { across, type Plot, PlotLayer } from '../PlotLayer';
import { TraceLine } from '../TraceLine';

const HEAD_RADIUS = 5;

function NewestPoint({ stroke, scale }: { stroke: TraceStroke; scale: TraceScale }): ReactElement {
  const { colors } = useTheme();
  const last = stroke.hz.length - 1;
  const x = (stroke.startMs + last * HOP_MS) * scale.pxPerMs;
  const y = scale.yOf(stroke.hz[last]);
  if (y >= 0 && y <= scale.height)
    return <Circle testID="trace-head" cx={x} cy={y} r={HEAD_RADIUS} fill={colors.accent} />;

  // Beyond the axis, an arrowhead on the edge points to where the pitch is.
  const [edgeY, outward] = y < 0 ? [0, -HEAD_RADIUS] : [scale.height, HEAD_RADIUS];
  return (
    <Path d={`M${x} ${edgeY + outward}l${HEAD_RADIUS} ${-2 * outward}h${-2 * HEAD_RADIUS}z`} fill={colors.accent} />
  );
}

const MedianLine = memo(function MedianLine({ plot }: { plot: Plot }): ReactElement | null {
  const { colors } = useTheme();
  const hz = useLiveStore((state) => state.medianHz);
  // Along the edge, a line would pass for a value there.
  if (hz === null || plot.yOf(hz) < 0 || plot.yOf(hz) > plot.height) return null;
  return <Path testID="trace-median" d={across(plot, hz)} stroke={colors.medianLine} {...MEDIAN_PEN} />;
});

/** The only part of Live that is drawn on every chunk. */
export function ScrollingTrace({ plot }: { plot: Plot }): ReactElement {
  const strokes = useLiveStore((state) => state.strokes);
  // An empty trace has nothing to scroll.
  const nowMs = useLiveStore((state) => (state.strokes.length > 0 ? state.nowMs : 0));
  const scale = useMemo<TraceScale>(
    () => ({ pxPerMs: (plot.width - HEAD_RADIUS) / TRACE_MS, height: plot.height, yOf: plot.yOf }),
    [plot],
  );

  return (
    <PlotLayer plot={plot}>
      <MedianLine plot={plot} />
      <G transform={[1, 0, 0, 1, (TRACE_MS - nowMs) * scale.pxPerMs, 0]}>
        {strokes.map((stroke) => (
          <TraceLine key={stroke.startMs} stroke={stroke} scale={scale} />
        ))}
        {strokes.length > 0 && <NewestPoint stroke={strokes[strokes.length - 1]} scale={scale} />}
      </G>
    </PlotLayer>
  );
}
