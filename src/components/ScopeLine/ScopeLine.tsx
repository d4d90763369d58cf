import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCOPE } from '../../content';
import { useReadingStore } from '../../stores';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './ScopeLine.styles';

/** Opens the Guide at what the app does not do. The Guide itself passes `onPress`, to scroll there. */
export function ScopeLine({ onPress }: { onPress?: () => void }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  // Leaving the tab would end the reading.
  const reading = useReadingStore((state) => state.status === 'recording');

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
