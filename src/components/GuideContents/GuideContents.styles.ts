import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  contents: { gap: GAP.sm, marginTop: GAP.sm },
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.sm },
  target: { maxWidth: '100%', paddingVertical: GAP.xs },
  name: { flexShrink: 1 },
}));
