import { GAP, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => ({
  row: { height: TEXT.chip.lineHeight * scaleOf('chip'), flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
}));
