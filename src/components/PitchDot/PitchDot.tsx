import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { logScale, traceAxis } from '../../charts';
import { READ } from '../../content';
import { useReadingStore } from '../../stores';
import { SIZE, useTheme } from '../../theme';
import type { PitchRange } from '../../types';

const { meters: WIDTH, dotTrack: HEIGHT } = SIZE;
const DOT_RADIUS = 4;

/** The live pitch as a small dot on a track: enough to show that the app hears, too little to pull the eye. */
export function PitchDot({ range }: { range: PitchRange }): ReactElement {
  const { colors } = useTheme();
  const hz = useReadingStore((state) => state.shownHz);
  const xOf = logScale(traceAxis(range), DOT_RADIUS, WIDTH - DOT_RADIUS);
  const [low, high] = [xOf(range.lowHz), xOf(range.highHz)];

  return (
    <View accessible role="img" aria-label={READ.describeDot}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line x2={WIDTH} y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={colors.outline} />
        <Rect
          x={low}
          y={1.5}
          width={high - low}
          height={HEIGHT - 3}
          rx={2}
          fill={colors.band}
          stroke={colors.bandEdge}
        />
        {hz !== null && (
          <Circle
            testID="pitch-dot"
            cx={Math.min(WIDTH - DOT_RADIUS, Math.max(DOT_RADIUS, xOf(hz)))}
            cy={HEIGHT / 2}
            r={DOT_RADIUS}
            fill={colors.accent}
          />
        )}
      </Svg>
    </View>
  );
}
