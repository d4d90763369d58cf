import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: GAP.xl },
  words: { gap: GAP.sm },
}));
