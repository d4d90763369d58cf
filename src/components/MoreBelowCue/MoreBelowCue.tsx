import type { ReactElement } from 'react';
import { View } from 'react-native';
import { READ } from '../../content';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './MoreBelowCue.styles';

/** Blank paper of this height at the foot of the passage, with the cue on it. */
export function MoreBelowCue({ height, onPress }: { height: number; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View testID="passage-foot" style={[styles.paper, { height }]} />
      <Touchable label={READ.moreBelow} accessibilityHint={READ.moreBelowHint} onPress={onPress} style={styles.target}>
        <View style={styles.label}>
          <AppText variant="tab" color="accent">
            {READ.moreBelow}
          </AppText>
          <Icon name="down" color="accent" size={SIZE.iconSmall} />
        </View>
      </Touchable>
    </>
  );
}
