import type { ReactElement } from 'react';
import { View } from 'react-native';
import { noteName } from '../../pitch';
import { AppText } from '../AppText';
import { useStyles } from './PitchNumber.styles';

/** The large "142 Hz" and its note, in boxes of fixed width so that nothing shifts as they change. */
export function PitchNumber({ hz }: { hz: number | null }): ReactElement {
  const styles = useStyles();
  if (hz === null) {
    return (
      <AppText variant="hero" color="inkSoft" style={styles.blank}>
        —
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <AppText variant="hero" numberOfLines={1} style={styles.number}>
        {Math.round(hz)}
        <AppText variant="heroAside" color="inkSoft" style={styles.unit}>
          {' Hz'}
        </AppText>
      </AppText>
      <AppText variant="heroAside" color="accent" numberOfLines={1} style={styles.note}>
        {noteName(hz)}
      </AppText>
    </View>
  );
}
