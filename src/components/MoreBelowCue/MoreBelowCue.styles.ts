import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  // A thumb that lands beside the cue still scrolls the text.
  paper: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page, pointerEvents: 'none' },
  target: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: GAP.xxl,
  },
  label: { height: SIZE.cue, flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
}));
