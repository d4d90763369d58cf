import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export type ChartMark = 'median' | 'medianLine' | 'span' | 'range';

/** A chart's mark in miniature, for legends and the range chip. */
export function MarkGlyph({ mark }: { mark: ChartMark }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={12} height={12} aria-hidden>
      {mark === 'median' && <Circle cx={6} cy={6} r={4} fill={colors.ink} />}
      {mark === 'medianLine' && <Rect y={5.5} width={12} height={1.25} fill={colors.ink} />}
      {mark === 'span' && <Rect x={3.5} width={5} height={12} rx={2.5} fill={colors.bar} />}
      {mark === 'range' && (
        <Rect x={0.5} y={1.5} width={11} height={9} rx={2} fill={colors.band} stroke={colors.bandEdge} />
      )}
    </Svg>
  );
}
