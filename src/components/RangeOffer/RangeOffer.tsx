import type { ReactElement } from 'react';
import { RANGE_OFFER, RANGE_SHEET } from '../../content';
import { FIRST_RANGE } from '../../pitch';
import { setRangeSheetOpen, usePreferencesStore } from '../../stores';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useStyles } from './RangeOffer.styles';

/** Stands beside whatever compares a voice with the range, until the user has saved a range of their own. */
export function RangeOffer(): ReactElement | null {
  const styles = useStyles();
  const { largeText } = useTheme();
  const chosen = usePreferencesStore((state) => state.rangeChosen);
  if (chosen) return null;

  const { briefFact, action } = RANGE_OFFER;
  const fact = largeText ? briefFact : RANGE_OFFER.fact(FIRST_RANGE);
  return (
    <Touchable
      label={`${fact} ${action}`}
      accessibilityHint={RANGE_SHEET.chipHint}
      onPress={() => setRangeSheetOpen(true)}
      style={styles.line}
    >
      <AppText variant="offer" color="inkSoft" centred>
        {`${fact} `}
        <AppText variant="offer" color="accent" style={styles.action}>
          {action}
        </AppText>
      </AppText>
    </Touchable>
  );
}
