import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  contents: { gap: GAP.lg, marginTop: GAP.sm, marginBottom: GAP.lg },
  part: { marginBottom: GAP.xs },
  topic: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingVertical: GAP.xs,
    borderBottomWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
  name: { flex: 1 },
}));
