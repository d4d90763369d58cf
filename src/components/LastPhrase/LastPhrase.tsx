import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LIVE } from '../../content';
import { lastPhraseHz, useLiveStore } from '../../stores';
import { AppText } from '../AppText';
import { MarkGlyph } from '../MarkGlyph';
import { useStyles } from './LastPhrase.styles';

/** The median of the trace's newest bar. It is no link, so that a tap on the chart never stops the listening. */
export function LastPhrase(): ReactElement {
  const styles = useStyles();
  const hz = useLiveStore(lastPhraseHz);
  if (hz === null) return <View testID="last-phrase" style={styles.row} />;
  return (
    <View testID="last-phrase" style={styles.row}>
      <MarkGlyph mark="phrase" />
      <AppText variant="chartWord" color="inkSoft">
        {LIVE.lastPhrase}
      </AppText>
      <AppText variant="phrase" numberOfLines={1} style={styles.figure}>
        {hz}
      </AppText>
      <AppText variant="chartWord" color="inkSoft">
        {LIVE.unit}
      </AppText>
    </View>
  );
}
