import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { type ChartMark, MarkGlyph } from '../MarkGlyph';
import { useStyles } from './Legend.styles';

export function Legend({ names }: { names: Partial<Record<ChartMark, string>> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend} aria-hidden>
      {(Object.keys(names) as ChartMark[]).map((mark) => (
        <View key={mark} style={styles.entry}>
          <MarkGlyph mark={mark} />
          <AppText variant="chartWord" color="inkSoft">
            {names[mark]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
