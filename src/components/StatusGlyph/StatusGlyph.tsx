import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { RangeStatus } from '../../pitch';
import { useTheme } from '../../theme';

const DOT_Y = { above: 3, inside: 13, below: 23 };

/** A dot above, in or below a small band. Only its place differs, never its colour. */
export function StatusGlyph({ side }: { side: RangeStatus['side'] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={20} height={26} style={{ flexShrink: 0 }} aria-hidden>
      <Rect x={0.5} y={7.5} width={19} height={11} rx={2} fill={colors.band} stroke={colors.bandEdge} />
      <Circle cx={10} cy={DOT_Y[side]} r={3} fill={colors.ink} />
    </Svg>
  );
}
