import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { PitchRange } from '../../../src/types';

type View = ReturnType<typeof screen.getByRole>;

export function ancestorsOf(view: View): View[] {
  const above = view.parent ? [view.parent, ...ancestorsOf(view.parent)] : [];
  return above.filter(({ type }) => typeof type === 'string');
}

/** The native shapes of these kinds, in the order that they are painted. */
export const shapesIn = (view: View, ...kinds: ('Circle' | 'Line' | 'Path' | 'Rect')[]): View[] =>
  view.findAll(({ type }) => kinds.some((kind) => String(type) === `RNSVG${kind}`));

/** Where a shape's own x ends up, once the groups around it have moved it. */
export const shownX = (shape: View, x: number): number =>
  ancestorsOf(shape).reduce((moved, { props }) => moved + (props.matrix?.[4] ?? 0), x);

export const showsStroke = ({ props }: View): boolean =>
  Boolean(props.stroke) && props.strokeWidth > 0 && props.strokeOpacity !== 0;

export function isGreen({ props }: View): boolean {
  const [red, green, blue] = [16, 8, 0].map((bits) => (props.fill.payload >> bits) & 255);
  return green > Math.max(red, blue);
}

/** Reads a position as a pitch, as the eye does: on a log scale, against the band that stands for the range. */
export function pitchReader(band: View, range: PitchRange, along: 'x' | 'y'): (position: number) => number {
  const { x, y, width, height } = band.props;
  const bandsAboveLow = (position: number) =>
    along === 'x' ? (position - x) / width : (y + height - position) / height;
  return (position) => range.lowHz * (range.highHz / range.lowHz) ** bandsAboveLow(position);
}

/** The figures along an upright axis, each with the middle of its line. */
export function axisLabels(plot: View): { hz: number; y: number }[] {
  return within(plot)
    .getAllByText(/^\d+$/)
    .map((label) => {
      const [text, box] = [label, ancestorsOf(label)[0]].map(({ props }) => StyleSheet.flatten(props.style));
      return { hz: Number(label.children[0]), y: box.top + text.lineHeight / 2 };
    });
}
