import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { GATE } from '../../content';
import { ROUND_PEN, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { useStyles } from './GateDrawing.styles';

const WAVE_HEIGHTS = [10, 26, 44, 22, 36, 16, 8];
const wave = (left: number): string =>
  WAVE_HEIGHTS.map((height, index) => `M${left + index * 8} ${56 - height / 2}v${height}`).join('');
const arrow = (left: number): string => `M${left} 56h16m-5-5l5 5l-5 5`;
const DIGITS = 'M136 36l3-2v13M144.5 37c1-4.5 8-4 7 .7c-.6 2.6-7 6-7 9.3h7.5M157 34h7l-4 5.2c6 0 5.5 10.3-3.3 7';

/** Sound goes into the phone, becomes numbers, and fades away. */
export function GateDrawing(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={GATE.drawing} style={styles.drawing}>
      <Svg viewBox="0 0 300 112" style={styles.canvas}>
        <Path d={wave(26)} stroke={colors.accent} strokeWidth={3.5} {...ROUND_PEN} />
        <Path d={arrow(91) + arrow(193)} stroke={colors.outline} strokeWidth={1.5} {...ROUND_PEN} />
        <Rect x={121} y={4} width={58} height={104} rx={11} fill={colors.card} stroke={colors.ink} strokeWidth={1.5} />
        <Path d={`${DIGITS}M143 100h14`} stroke={colors.ink} strokeWidth={1.6} {...ROUND_PEN} />
        <Path d="M131 78c4 0 5-13 10-13s5 15 10 15s6-10 14-10" stroke={colors.accent} strokeWidth={2} {...ROUND_PEN} />
        <Circle cx={166} cy={70} r={3} fill={colors.accent} />
        <Path d={wave(226)} stroke={colors.outline} strokeWidth={2.2} strokeDasharray="0.1 7" {...ROUND_PEN} />
      </Svg>
      <View style={styles.steps}>
        {Object.values(GATE.steps).map((step) => (
          <AppText key={step} variant="chartWord" color="inkSoft" centred style={styles.step}>
            {step}
          </AppText>
        ))}
      </View>
    </View>
  );
}
