import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatClock, READ } from '../../content';
import { useReadingStore } from '../../stores';
import type { PitchRange } from '../../types';
import { AppText } from '../AppText';
import { PitchDot } from '../PitchDot';
import { useStyles } from './ReadingMeters.styles';

function Counter({
  name,
  value,
  align,
}: {
  name: string;
  value: string;
  align: 'flex-start' | 'flex-end';
}): ReactElement {
  return (
    <View accessible style={{ alignItems: align }}>
      <AppText variant="chartWord" color="inkSoft">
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

  return (
    <View>
      <View style={styles.counters}>
        <Counter name={READ.elapsed} value={formatClock(elapsedSec)} align="flex-start" />
        <Counter name={READ.voiced} value={`${voicedSec} s`} align="flex-end" />
      </View>
      <PitchDot range={range} />
    </View>
  );
}
