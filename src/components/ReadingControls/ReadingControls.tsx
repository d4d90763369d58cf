import type { ReactElement } from 'react';
import { View } from 'react-native';
import { startReading, stopReading, useReadingStore } from '../../stores';
import { useTheme } from '../../theme';
import { ListenButton } from '../ListenButton';
import { ReadingMeters } from '../ReadingMeters';
import { useStyles } from './ReadingControls.styles';

/** Start, and then the meters beside Stop in the same height, so that a reading takes no room from the passage. */
export function ReadingControls({ failed }: { failed: boolean }): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const range = useReadingStore((state) => state.range);
  return (
    <View style={styles.row}>
      {range && <ReadingMeters range={range} />}
      <View style={styles.button}>
        <ListenButton
          listening={range !== null}
          failed={failed}
          narrow={largeText}
          onStart={startReading}
          onStop={() => stopReading()}
        />
      </View>
    </View>
  );
}
