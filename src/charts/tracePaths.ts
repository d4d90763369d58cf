import { HOP_MS, type Phrase, type TraceStroke } from '../pitch';

export type TraceScale = { pxPerMs: number; height: number; yOf: (hz: number) => number };

/** SVG paths: `line` for pitches on the axis, `edge` for those beyond it, which lie along the top or bottom. */
export type StrokePaths = { line: string; edge: string };

const toTenths = (px: number): number => Math.round(px * 10) / 10;

const isOnAxis = (y: number, height: number): boolean => y >= 0 && y <= height;

/** A `y` beyond the axis is put on its edge. */
const pointAt = (tMs: number, y: number, { pxPerMs, height }: TraceScale): string =>
  `${toTenths(tMs * pxPerMs)} ${Math.min(height, Math.max(0, y))}`;

/** The tiny first segment makes a lone point show as a dot. */
const penTo = (point: string, continues: boolean): string => (continues ? `L${point}` : `M${point}h0.01`);

/** x is time since the stream began, so a stroke is drawn once and scrolled by a transform. */
export function strokePaths(stroke: TraceStroke, scale: TraceScale): StrokePaths {
  const { height, yOf } = scale;
  const paths: StrokePaths = { line: '', edge: '' };
  let previous: keyof StrokePaths | null = null;
  for (let i = 0; i < stroke.hz.length; i++) {
    const y = toTenths(yOf(stroke.hz[i]));
    const kind = isOnAxis(y, height) ? 'line' : 'edge';
    paths[kind] += penTo(pointAt(stroke.startMs + i * HOP_MS, y, scale), kind === previous);
    previous = kind;
  }
  return paths;
}

/** A syllable keeps its rise and fall at this, and a long reading's path stays short. */
const THINNED_STEP = 4;

/** Many strokes as one path, through every fourth pitch and the last. Pitch beyond the axis is dotted along its edge. */
export function thinnedPath(strokes: readonly TraceStroke[], scale: TraceScale): string {
  const { height, yOf } = scale;
  let path = '';
  for (const { startMs, hz } of strokes) {
    let wasOnAxis = false;
    for (let step = 0; step < hz.length + THINNED_STEP - 1; step += THINNED_STEP) {
      const i = Math.min(step, hz.length - 1);
      const y = toTenths(yOf(hz[i]));
      path += penTo(pointAt(startMs + i * HOP_MS, y, scale), wasOnAxis && isOnAxis(y, height));
      wasOnAxis = isOnAxis(y, height);
    }
  }
  return path;
}

/** An arrowhead on the top or bottom edge, which points to a `y` beyond it. Null for one on the axis. */
export function edgeArrowPath(x: number, y: number, height: number, radius: number): string | null {
  if (isOnAxis(y, height)) return null;
  const [edgeY, outward] = y < 0 ? [0, -radius] : [height, radius];
  return `M${x} ${edgeY + outward}l${radius} ${-2 * outward}h${-2 * radius}z`;
}

/** So that the bar of one short word shows on both sides of its line. */
const BAR_OVERHANG_MS = 90;

/** A level bar for each phrase. One beyond the axis has none, since along the edge it would pass for a value there. */
export function phrasePath(phrases: readonly Phrase[], { pxPerMs, height, yOf }: TraceScale): string {
  let path = '';
  for (const { startMs, endMs, medianHz } of phrases) {
    const y = toTenths(yOf(medianHz));
    if (!isOnAxis(y, height)) continue;
    path += `M${toTenths((startMs - BAR_OVERHANG_MS) * pxPerMs)} ${y}H${toTenths((endMs + BAR_OVERHANG_MS) * pxPerMs)}`;
  }
  return path;
}
