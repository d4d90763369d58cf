import type { ReactElement } from 'react';
import { RANGE_IS_YOURS, RANGE_SHEET } from '../../content';
import { FIRST_RANGE } from '../../pitch';
import { setRangeSheetOpen, usePreferencesStore } from '../../stores';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useStyles } from './RangeOffer.styles';

/** Stands beside whatever compares a voice with the range, until the user has saved a range of their own. */
export function RangeOffer(): ReactElement | null {
  const styles = useStyles();
  const chosen = usePreferencesStore((state) => state.rangeChosen);
  if (chosen) return null;

  const fact = RANGE_IS_YOURS.offer.fact(FIRST_RANGE);
  const { action } = RANGE_IS_YOURS.offer;
  return (
    <Touchable
      label={`${fact} ${action}`}
      accessibilityHint={RANGE_SHEET.chipHint}
      onPress={() => setRangeSheetOpen(true)}
      style={styles.line}
    >
      <AppText variant="note" color="inkSoft" centred>
        {`${fact} `}
        <AppText variant="note" color="accent" style={styles.action}>
          {action}
        </AppText>
      </AppText>
    </Touchable>
  );
}
