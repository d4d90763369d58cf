import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRange, RANGE_SHEET } from '../../content';
import { setRangeSheetOpen, usePreferencesStore, useReadingStore } from '../../stores';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MarkGlyph } from '../MarkGlyph';
import { Touchable } from '../Touchable';
import { useStyles } from './RangeChip.styles';

export function RangeChip(): ReactElement {
  const styles = useStyles();
  const chosen = usePreferencesStore((state) => state.range);
  const fixedByReading = useReadingStore((state) => state.range);
  const range = fixedByReading ?? chosen;

  return (
    <Touchable
      label={RANGE_SHEET.chip(range)}
      accessibilityHint={RANGE_SHEET.chipHint}
      disabled={fixedByReading !== null}
      onPress={() => setRangeSheetOpen(true)}
      style={styles.target}
    >
      <View style={[styles.pill, fixedByReading && styles.fixed]}>
        <MarkGlyph mark="range" />
        <AppText variant="chip">{formatRange(range)}</AppText>
        <Icon name={fixedByReading ? 'lock' : 'down'} color="inkSoft" size={SIZE.iconSmall} />
      </View>
    </Touchable>
  );
}
