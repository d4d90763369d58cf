import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatClock, READ } from '../../content';
import { useReadingStore } from '../../stores';
import type { PitchRange } from '../../types';
import { AppText } from '../AppText';
import { PitchDot } from '../PitchDot';
import { useStyles } from './ReadingMeters.styles';

function MeterName({ name }: { name: string }): ReactElement {
  return (
    <AppText variant="chartWord" color="inkSoft">
      {name}
    </AppText>
  );
}

export function ReadingMeters({ range }: { range: PitchRange }): ReactElement {
  const styles = useStyles();
  const elapsedSec = useReadingStore((state) => state.elapsedSec);
  const voicedSec = useReadingStore((state) => state.voicedSec);

  return (
    <View style={styles.meters}>
      <View accessible style={styles.counter}>
        <MeterName name={READ.elapsed} />
        <AppText variant="figureLarge">{formatClock(elapsedSec)}</AppText>
      </View>
      <View accessible style={styles.counter}>
        <MeterName name={READ.voiced} />
        <AppText variant="figureLarge">{`${voicedSec} s`}</AppText>
      </View>
      <View>
        <MeterName name={READ.pitch} />
        <PitchDot range={range} />
      </View>
    </View>
  );
}
