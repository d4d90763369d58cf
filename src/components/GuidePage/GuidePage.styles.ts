import { GAP, themedStyles } from '../../theme';

/** The least air above a section's heading, so a jump that leaves this much cuts nothing in half. */
export const ABOVE_HEADING = GAP.md;

export const useStyles = themedStyles(() => ({
  page: { gap: GAP.lg, paddingHorizontal: GAP.page, paddingVertical: GAP.lg },
  part: { marginTop: GAP.lg, marginBottom: ABOVE_HEADING - GAP.lg },
}));
