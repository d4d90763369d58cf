import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACTIONS } from '../../content';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { CueTouch } from './CueTarget';
import { useStyles } from './MoreBelowCue.styles';

type MoreBelowCueProps = {
  height: number;
  touch: CueTouch;
  /** The paper may cut through anything, so its edge is soft. */
  fading: boolean;
};

/** Blank paper of this height at the foot of a body, with the cue on it. Touches go through it to the `CueTarget`. */
export function MoreBelowCue({ height, touch, fading }: MoreBelowCueProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="fold" aria-hidden style={[styles.paper, fading && styles.fading, { height: height + SIZE.hairline }]}>
      <View collapsable={false} style={[styles.label, touch === 'pressed' && styles.pressed]}>
        <AppText variant="tab" color="accent" style={touch === 'focused' && styles.focused}>
          {ACTIONS.moreBelow}
        </AppText>
        <Icon name="down" color="accent" size={SIZE.iconSmall} />
      </View>
    </View>
  );
}
