import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { type DrawnTopic, EXAMPLE_LABELS, EXAMPLE_VOICE, exampleCaptions, keepFiguresWhole } from '../../content';
import { noteName } from '../../pitch';
import { SIZE, useTheme } from '../../theme';
import type { GuideTopic } from '../../types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChartLabel } from '../ChartLabel';
import { PitchChart } from '../PitchChart';
import { type Plot, PlotLayer } from '../PlotLayer';
import { TraceLine } from '../TraceLine';
import { DRAWINGS } from './annotations';
import { EXAMPLE_STROKES, EXAMPLE_SUMMARY } from './exampleReading';

const CAPTIONS = exampleCaptions(EXAMPLE_SUMMARY, noteName(EXAMPLE_SUMMARY.medianHz));

export const hasDrawing = (topic: GuideTopic): topic is DrawnTopic => topic in DRAWINGS;

/** The Guide's example voice on the app's own chart, annotated for one topic. */
export function ExampleDrawing({ topic }: { topic: DrawnTopic }): ReactElement {
  const { colors } = useTheme();
  const { gridHz, withBand, wide, annotate } = DRAWINGS[topic];

  function draw(plot: Plot): ReactNode {
    const { shaded, dashed, solid, labels } = annotate(plot);
    const scale = { pxPerMs: plot.width / EXAMPLE_VOICE.durationMs, height: plot.height, yOf: plot.yOf };
    return (
      <>
        <PlotLayer plot={plot}>
          {shaded && <Path testID="shaded" d={shaded} fill={colors.well} />}
          {dashed && <Path d={dashed} stroke={colors.ink} strokeDasharray="4 4" />}
          {solid && <Path d={solid} stroke={colors.ink} />}
          {EXAMPLE_STROKES.map((stroke) => (
            <TraceLine key={stroke.startMs} stroke={stroke} scale={scale} />
          ))}
        </PlotLayer>
        {labels.map((label, index) => (
          <ChartLabel key={index} {...label} />
        ))}
      </>
    );
  }

  return (
    <Card>
      <AppText variant="eyebrow" color="inkSoft" aria-hidden>
        {EXAMPLE_LABELS.tag}
      </AppText>
      <PitchChart
        axis={EXAMPLE_VOICE.axis}
        range={withBand ? EXAMPLE_VOICE.range : undefined}
        gridHz={gridHz}
        asideChars={wide ? 0 : 7.5}
        description={`${EXAMPLE_LABELS.tag}. ${CAPTIONS[topic]}`}
        style={{ height: SIZE.drawing }}
      >
        {draw}
      </PitchChart>
      <AppText variant="note" color="inkSoft" aria-hidden>
        {keepFiguresWhole(CAPTIONS[topic])}
      </AppText>
    </Card>
  );
}
