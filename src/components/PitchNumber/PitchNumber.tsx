import type { ReactElement } from 'react';
import { View } from 'react-native';
import { noteName } from '../../pitch';
import { AppText } from '../AppText';
import { useStyles } from './PitchNumber.styles';

type PitchNumberProps = {
  hz: number | null;
  /** Puts them in boxes of fixed width, so that nothing shifts as they change. */
  changing?: boolean;
};

/** The large "142 Hz" and its note. */
export function PitchNumber({ hz, changing }: PitchNumberProps): ReactElement {
  const styles = useStyles();
  if (hz === null) {
    return (
      <View style={styles.row}>
        <AppText variant="hero" color="inkSoft">
          —
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <AppText variant="hero" numberOfLines={1} style={changing && styles.numberBox}>
        {Math.round(hz)}
        <AppText variant="heroAside" color="inkSoft" style={styles.unit}>
          {' Hz'}
        </AppText>
      </AppText>
      <AppText variant="heroAside" color="accent" numberOfLines={1} style={changing && styles.noteBox}>
        {noteName(hz)}
      </AppText>
    </View>
  );
}
