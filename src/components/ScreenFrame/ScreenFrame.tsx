import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACTIONS } from '../../content';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RangeChip } from '../RangeChip';
import { ScopeLine } from '../ScopeLine';
import { Touchable } from '../Touchable';
import { useStyles } from './ScreenFrame.styles';

type ScreenFrameProps = {
  title: string;
  /** Opened over the tabs: it has a Back button, and no tab bar under it. */
  pushed?: boolean;
  withRange?: boolean;
  onScopePress?: () => void;
  /** Stays fixed under the body. */
  footer?: ReactNode;
  children: ReactNode;
};

export function ScreenFrame({
  title,
  pushed,
  withRange,
  onScopePress,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top, paddingBottom: pushed ? insets.bottom : 0 }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          {pushed && (
            <Touchable label={ACTIONS.back} onPress={() => navigation.goBack()} style={styles.back}>
              <Icon name="left" />
            </Touchable>
          )}
          <AppText variant="screenTitle" heading={1} style={styles.title}>
            {title}
          </AppText>
          {withRange && <RangeChip />}
        </View>
        <ScopeLine place="header" onPress={onScopePress} />
      </View>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
