import type { ComponentProps } from 'react';
import { type DrawnTopic, EXAMPLE_LABELS as LABELS, EXAMPLE_VOICE, formatPercent } from '../../content';
import { noteName } from '../../pitch';
import { GAP } from '../../theme';
import type { ChartLabel } from '../ChartLabel';
import { across, type Plot } from '../PlotLayer';
import { EXAMPLE_SUMMARY } from './exampleReading';

/** What one drawing adds to the example's line. The strings are SVG paths. */
type Annotation = {
  dashed?: string;
  solid?: string;
  shaded?: string;
  labels: ComponentProps<typeof ChartLabel>[];
};

type Drawing = {
  gridHz?: readonly number[];
  withBand?: boolean;
  /** It has no labels beside the plot, which takes their room. */
  wide?: boolean;
  annotate(plot: Plot): Annotation;
};

const { medianHz, p10Hz, p90Hz, spreadSemitones, inRangePct } = EXAMPLE_SUMMARY;
const { axis, range, notesHz, phrases, durationMs, gapNames } = EXAMPLE_VOICE;

const beside = (
  plot: Plot,
  hz: number,
  text: string,
  color: 'ink' | 'inkSoft' | 'bandInk' = 'ink',
): Annotation['labels'][0] => ({
  x: plot.width + GAP.sm,
  y: plot.yOf(hz),
  word: true,
  color,
  children: text,
});

const midway = (lowHz: number, highHz: number): number => Math.sqrt(lowHz * highHz);

export const DRAWINGS: Record<DrawnTopic, Drawing> = {
  hertz: {
    gridHz: notesHz,
    annotate: (plot) => ({ labels: notesHz.map((hz) => beside(plot, hz, noteName(hz))) }),
  },
  median: {
    gridHz: [medianHz],
    annotate: (plot) => ({
      dashed: across(plot, medianHz),
      labels: [
        beside(plot, midway(medianHz, axis.highHz), LABELS.half, 'inkSoft'),
        beside(plot, medianHz, LABELS.median),
        beside(plot, midway(axis.lowHz, medianHz), LABELS.half, 'inkSoft'),
      ],
    }),
  },
  percentiles: {
    gridHz: [p10Hz, p90Hz],
    annotate: (plot) => ({
      shaded: `${across(plot, p10Hz)}V${plot.yOf(p90Hz)}H0z`,
      dashed: across(plot, p10Hz) + across(plot, p90Hz),
      labels: [beside(plot, p90Hz, LABELS.p90), beside(plot, p10Hz, LABELS.p10)],
    }),
  },
  spread: {
    gridHz: [p10Hz, p90Hz],
    annotate(plot) {
      const rungs = Array.from({ length: Math.ceil(spreadSemitones) }, (_, step) => p10Hz * 2 ** (step / 12));
      const side = `M${plot.width - 1} ${plot.yOf(p10Hz)}V${plot.yOf(p90Hz)}`;
      return {
        dashed: across(plot, p10Hz) + across(plot, p90Hz),
        solid: side + rungs.map((hz) => `M${plot.width} ${plot.yOf(hz)}h${-GAP.md}`).join(''),
        labels: [
          beside(plot, p90Hz, LABELS.p90, 'inkSoft'),
          beside(plot, midway(p10Hz, p90Hz), spreadSemitones.toFixed(1)),
          beside(plot, p10Hz, LABELS.p10, 'inkSoft'),
        ],
      };
    },
  },
  timeInRange: {
    gridHz: [],
    withBand: true,
    annotate: (plot) => ({
      labels: [beside(plot, midway(range.lowHz, range.highHz), formatPercent(inRangePct), 'bandInk')],
    }),
  },
  voiced: {
    gridHz: [150, 200],
    wide: true,
    annotate(plot) {
      const xOf = (ms: number): number => (ms / durationMs) * plot.width;
      const gaps = gapNames.map((name, index) => ({
        name,
        from: xOf(phrases[index].endMs),
        to: xOf(phrases[index + 1].startMs),
      }));
      // The names stand under their strips, since large text would not fit inside.
      const foot = plot.height - GAP.lg;
      return {
        shaded: gaps.map(({ from, to }) => `M${from} 0H${to}V${foot}H${from}z`).join(''),
        labels: gaps.map(({ name, from, to }) => ({
          x: (from + to) / 2,
          y: foot + GAP.md,
          anchor: 'middle' as const,
          word: true,
          children: name,
        })),
      };
    },
  },
};
