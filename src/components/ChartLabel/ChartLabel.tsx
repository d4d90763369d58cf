import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Colors, DIGIT_EM, TEXT, useTheme } from '../../theme';
import { AppText } from '../AppText';

/** Wider than any label. */
const BOX_WIDTH = 120;
const ANCHORS = {
  start: { shift: 0, alignItems: 'flex-start' },
  middle: { shift: BOX_WIDTH / 2, alignItems: 'center' },
  end: { shift: BOX_WIDTH, alignItems: 'flex-end' },
} as const;

type ChartLabelProps = {
  x: number;
  /** The middle of the line of text. */
  y: number;
  anchor?: keyof typeof ANCHORS;
  color?: keyof Colors;
  /** Words, not figures. */
  word?: boolean;
  children: ReactNode;
};

/** The room that labels take at the system's text size. */
export function useLabelMetrics(): { lineHeight: number; digitWidth: number } {
  const scale = useTheme().scaleOf('chartFigure');
  return { lineHeight: TEXT.chartFigure.lineHeight * scale, digitWidth: TEXT.chartFigure.fontSize * DIGIT_EM * scale };
}

/** Text placed on a chart. It is ordinary text, not SVG, so it follows the app's fonts and the system's text size. */
export function ChartLabel({
  x,
  y,
  anchor = 'start',
  color = 'inkSoft',
  word,
  children,
}: ChartLabelProps): ReactElement {
  const { lineHeight } = useLabelMetrics();
  const { shift, alignItems } = ANCHORS[anchor];
  return (
    <View style={{ position: 'absolute', left: x - shift, top: y - lineHeight / 2, width: BOX_WIDTH, alignItems }}>
      <AppText variant={word ? 'chartWord' : 'chartFigure'} color={color}>
        {children}
      </AppText>
    </View>
  );
}
