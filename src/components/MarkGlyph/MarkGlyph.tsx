import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PHRASE_PEN, ROUND_PEN, useTheme } from '../../theme';

export type ChartMark = 'median' | 'phrase' | 'voice' | 'leftOut' | 'span' | 'flatSpan' | 'range';

const WAVE = { d: 'M1 8c2-7 4-5 5-2s3 5 5-2', strokeWidth: 1.5, ...ROUND_PEN };

/** A chart's mark in miniature, for legends and the range chip. */
export function MarkGlyph({ mark }: { mark: ChartMark }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={12} height={12} aria-hidden>
      {mark === 'median' && <Circle cx={6} cy={6} r={4} fill={colors.ink} />}
      {mark === 'phrase' && <Path d="M1 6h10" stroke={colors.ink} {...PHRASE_PEN} />}
      {mark === 'voice' && <Path {...WAVE} stroke={colors.bar} />}
      {mark === 'leftOut' && <Path {...WAVE} stroke={colors.outline} />}
      {mark === 'span' && <Rect x={3.5} width={5} height={12} rx={2.5} fill={colors.bar} />}
      {mark === 'flatSpan' && <Rect y={3.5} width={12} height={5} fill={colors.bar} />}
      {mark === 'range' && (
        <Rect x={0.5} y={1.5} width={11} height={9} rx={2} fill={colors.band} stroke={colors.bandEdge} />
      )}
    </Svg>
  );
}
