import type { ReactElement } from 'react';
import { formatRange, RANGE_SHEET } from '../../content';
import { setRangeSheetOpen, usePreferencesStore, useReadingStore } from '../../stores';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { MarkGlyph } from '../MarkGlyph';
import { Touchable } from '../Touchable';
import { useStyles } from './RangeChip.styles';

export function RangeChip(): ReactElement {
  const styles = useStyles();
  const current = usePreferencesStore((state) => state.range);
  const chosen = usePreferencesStore((state) => state.rangeChosen);
  const fixedByReading = useReadingStore((state) => state.range);
  const range = fixedByReading ?? current;

  return (
    <Touchable
      label={RANGE_SHEET.chip(range, chosen)}
      accessibilityHint={RANGE_SHEET.chipHint}
      disabled={fixedByReading !== null}
      onPress={() => setRangeSheetOpen(true)}
      style={styles.target}
    >
      <Chip style={fixedByReading && styles.fixed}>
        <MarkGlyph mark="range" />
        <AppText variant="chip">{formatRange(range)}</AppText>
        <Icon name={fixedByReading ? 'lock' : 'down'} color="inkSoft" size={SIZE.iconSmall} />
      </Chip>
    </Touchable>
  );
}
