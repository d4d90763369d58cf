import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatClock, READ } from '../../content';
import { secondsLeft, useReadingStore } from '../../stores';
import type { PitchRange } from '../../types';
import { AppText } from '../AppText';
import { PitchDot } from '../PitchDot';
import { useStyles } from './ReadingMeters.styles';

/** Time enough for a slow reader to finish the paragraph. */
const COUNTDOWN_SEC = 30;

type CounterProps = { name: string; value: string; align: 'flex-start' | 'flex-end'; urgent?: boolean };

function Counter({ name, value, align, urgent }: CounterProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={{ alignItems: align }}>
      <AppText variant="chartWord" color={urgent ? 'onAccent' : 'inkSoft'} style={urgent && styles.urgent}>
        {name}
      </AppText>
      <AppText variant="meter">{value}</AppText>
    </View>
  );
}

export function ReadingMeters({ range }: { range: PitchRange }): ReactElement {
  const styles = useStyles();
  const elapsedSec = useReadingStore((state) => state.elapsedSec);
  const voicedSec = useReadingStore((state) => state.voicedSec);
  const leftSec = useReadingStore(secondsLeft);
  const nearLimit = leftSec <= COUNTDOWN_SEC;

  return (
    <View>
      <View style={styles.counters}>
        <Counter
          name={nearLimit ? READ.timeLeft(leftSec) : READ.elapsed}
          urgent={nearLimit}
          value={formatClock(elapsedSec)}
          align="flex-start"
        />
        <Counter name={READ.voiced} value={`${voicedSec} s`} align="flex-end" />
      </View>
      <PitchDot range={range} />
    </View>
  );
}
