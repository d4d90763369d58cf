import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCOPE } from '../../content';
import { useReadingStore } from '../../stores';
import { SIZE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './ScopeLine.styles';

type ScopeLineProps = {
  /** Every screen offers both places, and the line takes one of them. */
  place: 'header' | 'body';
  /** The Guide passes this, to scroll instead of opening itself again. */
  onPress?: () => void;
};

/** Opens the Guide at what the app does not do. */
export function ScopeLine({ place, onPress }: ScopeLineProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  // Leaving the tab would end the reading.
  const reading = useReadingStore((state) => state.status === 'recording');
  // In large text it would crowd out the measurement, so it scrolls with the body.
  const ownPlace = useTheme().largeText ? 'body' : 'header';
  if (place !== ownPlace) return null;

  return (
    <Touchable
      role="link"
      label={SCOPE.line}
      accessibilityHint={SCOPE.hint}
      disabled={reading}
      onPress={onPress ?? (() => navigation.navigate('GuideTopic', { topic: 'scope' }))}
      style={styles.line}
    >
      <AppText variant="note" color="inkSoft" style={styles.text}>
        {SCOPE.line}
      </AppText>
      <View style={styles.arrow}>{!reading && <Icon name="right" color="inkSoft" size={SIZE.iconSmall} />}</View>
    </Touchable>
  );
}
