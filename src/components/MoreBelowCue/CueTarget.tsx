import { type ReactElement, useEffect } from 'react';
import { ACTIONS } from '../../content';
import { SIZE } from '../../theme';
import { Touchable } from '../Touchable';
import { useStyles } from './MoreBelowCue.styles';

export type CueTouch = 'pressed' | 'focused' | null;

type CueTargetProps = {
  /** The blank paper's edges, in points from the top of the content. */
  top: number;
  bottom: number;
  onTouch: (touch: CueTouch) => void;
  onPress: () => void;
};

/** Takes the cue's taps. It lies unseen in the scrolling content, so that a swipe or a wheel on the cue scrolls. */
export function CueTarget({ top, bottom, onTouch, onPress }: CueTargetProps): ReactElement {
  const styles = useStyles();
  const height = Math.max(SIZE.touch, bottom - top);
  const release = (): void => onTouch(null);
  useEffect(() => () => onTouch(null), [onTouch]);
  return (
    <Touchable
      testID="cue-target"
      label={ACTIONS.moreBelow}
      onPress={onPress}
      onPressIn={() => onTouch('pressed')}
      onPressOut={release}
      onFocus={() => onTouch('focused')}
      onBlur={release}
      style={[styles.target, { top: bottom - height, height }]}
    />
  );
}
