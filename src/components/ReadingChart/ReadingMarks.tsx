import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { phrasePath, thinnedPath, timeTicks } from '../../charts';
import { formatClock } from '../../content';
import type { TraceStroke, WholeTrace } from '../../pitch';
import { GAP, PHRASE_PEN, ROUND_PEN, useTheme } from '../../theme';
import { ChartLabel, useLabelMetrics } from '../ChartLabel';
import { type Plot, PLOT_BLEED, PlotLayer } from '../PlotLayer';

/** The line is no wider than a syllable. In a long reading it becomes a hatching, and the phrases' bars lead. */
const LINE_WIDTH = { least: 0.75, most: 2 };
const SYLLABLE_SEC = 0.2;

type ReadingMarksProps = { plot: Plot; durationSec: number; voice: WholeTrace; faint: readonly TraceStroke[] };

/** One path for each kind of mark, since a long reading has a thousand strokes. */
export function ReadingMarks({ plot, durationSec, voice, faint }: ReadingMarksProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, digitWidth } = useLabelMetrics();
  const pxPerSec = plot.width / durationSec;
  const scale = { pxPerMs: pxPerSec / 1000, height: plot.height, yOf: plot.yOf };
  const labelWidth = formatClock(0).length * digitWidth;
  const ticks = timeTicks(durationSec, (labelWidth + GAP.lg) / pxPerSec);
  const timeAxis =
    `M0 ${plot.height}H${plot.width}` + ticks.map((sec) => `M${sec * pxPerSec} ${plot.height}v${GAP.xs}`).join('');
  const pen = {
    ...ROUND_PEN,
    strokeWidth: Math.min(LINE_WIDTH.most, Math.max(LINE_WIDTH.least, pxPerSec * SYLLABLE_SEC)),
  };

  return (
    <>
      <PlotLayer plot={plot}>
        <Path d={timeAxis} stroke={colors.hairline} />
        <Path testID="left-out-line" d={thinnedPath(faint, scale)} stroke={colors.outline} {...pen} />
        <Path testID="reading-line" d={thinnedPath(voice.strokes, scale)} stroke={colors.bar} {...pen} />
        <Path testID="reading-phrases" d={phrasePath(voice.phrases, scale)} stroke={colors.ink} {...PHRASE_PEN} />
      </PlotLayer>
      {ticks.map((sec) => (
        <ChartLabel
          key={sec}
          x={Math.min(sec * pxPerSec + labelWidth / 2, plot.width + GAP.xs)}
          y={plot.height + PLOT_BLEED + lineHeight / 2}
          anchor="end"
        >
          {formatClock(sec)}
        </ChartLabel>
      ))}
    </>
  );
}
