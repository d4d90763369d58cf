import { GAP, SIZE, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => {
  const height = TEXT.chip.lineHeight * scaleOf('chip');
  return {
    row: {
      height,
      marginLeft: 'auto',
      paddingRight: SIZE.iconSmall + GAP.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP.xs,
    },
    // Over the figure, and down over the plot.
    link: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      alignItems: 'flex-end',
      paddingTop: (height - SIZE.iconSmall) / 2,
    },
  };
});
