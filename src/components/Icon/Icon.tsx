import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type Colors, ROUND_PEN, SIZE, useTheme } from '../../theme';

const RING = 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18';

/** Line drawings on a 24-unit grid. */
const DRAWINGS = {
  trace: 'M2.5 14c2.5 0 3-8 5.5-8s2.8 12 5.5 12c2.3 0 2.5-7 5-7M21 11h.5',
  page: 'M6.5 3h11A1.5 1.5 0 0 1 19 4.5v15a1.5 1.5 0 0 1-1.5 1.5h-11A1.5 1.5 0 0 1 5 19.5v-15A1.5 1.5 0 0 1 6.5 3M9 8h6M9 12h6M9 16h3',
  bars: 'M5 9v3M5 16v4M12 4v4M12 12v5M19 6v4M19 14v4M5 12a2 2 0 1 0 0 4a2 2 0 1 0 0-4M12 8a2 2 0 1 0 0 4a2 2 0 1 0 0-4M19 10a2 2 0 1 0 0 4a2 2 0 1 0 0-4',
  compass: `${RING}M15.5 8.5l-2 5l-5 2l2-5z`,
  info: `${RING}M12 11v5M12 7.8v.2`,
  microphone:
    'M8.8 6.2a3.2 3.2 0 0 1 6.4 0v4.6a3.2 3.2 0 0 1-6.4 0zM5.5 11.5c.5 3.5 3 5.7 6.5 5.7s6-2.2 6.5-5.7M12 17.2V21M9 21h6',
  square: 'M8 6.5h8A1.5 1.5 0 0 1 17.5 8v8a1.5 1.5 0 0 1-1.5 1.5H8A1.5 1.5 0 0 1 6.5 16V8A1.5 1.5 0 0 1 8 6.5',
  again: 'M19 12.5a7 7 0 1 1-3-5.7M16.5 3v4h-4',
  left: 'M14.5 5.5L8 12l6.5 6.5',
  right: 'M9.5 5.5L16 12l-6.5 6.5',
  down: 'M6 9.5l6 6l6-6',
  lock: 'M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3',
  minus: 'M6 12h12',
  plus: 'M6 12h12M12 6v12',
  cross: 'M7 7l10 10M17 7L7 17',
  tick: 'M5.5 12.5l4.5 4.5l8.5-9.5',
  bin: 'M4.5 7h15M9.5 4h5M6.5 7l1 13h9l1-13M10.3 11v5.5M13.7 11v5.5',
};

export type IconName = keyof typeof DRAWINGS;

type IconProps = { name: IconName; color?: keyof Colors; size?: number };

export function Icon({ name, color = 'ink', size = SIZE.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={DRAWINGS[name]}

        stroke={colors[color]}
        strokeWidth={1.6}
        {...ROUND_PEN}
      />
    </Svg>
  );
}
