import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LIVE } from '../../content';
import { useLiveStore } from '../../stores';
import { AppText } from '../AppText';
import { MarkGlyph } from '../MarkGlyph';
import { useStyles } from './LiveMedian.styles';

/** Names the thin line across the trace, and gives its pitch. Its room is kept while there is none. */
export function LiveMedian(): ReactElement {
  const styles = useStyles();
  const hz = useLiveStore((state) => state.medianHz);
  return (
    <View style={styles.row}>
      {hz !== null && (
        <>
          <MarkGlyph mark="medianLine" />
          <AppText variant="chip">{LIVE.median(hz)}</AppText>
        </>
      )}
    </View>
  );
}
