import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACTIONS } from '../../content';
import { GAP } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RangeChip } from '../RangeChip';
import { ScopeLine } from '../ScopeLine';
import { Touchable } from '../Touchable';
import { useStyles } from './ScreenFrame.styles';
import { useArrival } from './useArrival';

type ScreenFrameProps = {
  title: string;
  /** Opened over the tabs: it has a Back button, and no tab bar under it. */
  pushed?: boolean;
  withRange?: boolean;
  /** Stands beside the title. */
  dateline?: string;
  /** Read out when the screen first opens. */
  announcement?: string;
  /** The body places the focus, so the title does not take it. */
  ownFocus?: boolean;
  onScopePress?: () => void;
  /** Stays fixed under the body. */
  footer?: ReactNode;
  children: ReactNode;
};

export function ScreenFrame({
  title,
  pushed = false,
  withRange,
  dateline,
  announcement,
  ownFocus,
  onScopePress,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const titleRef = useArrival({ pushed, announcement });
  // In a browser the Tab key would reach the tabs behind this one, and their Start. React Native's types lack `inert`.
  const whileBehind = { inert: !useIsFocused() };

  return (
    <View
      role="main"
      {...whileBehind}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: pushed ? Math.max(insets.bottom, GAP.xs) : 0 }]}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          {pushed && (
            <Touchable label={ACTIONS.back} onPress={() => navigation.goBack()} style={styles.back}>
              <Icon name="left" />
            </Touchable>
          )}
          <AppText ref={ownFocus ? null : titleRef} variant="screenTitle" heading={1} style={!dateline && styles.title}>
            {title}
          </AppText>
          {dateline && (
            <AppText variant="dateline" color="inkSoft" style={styles.dateline}>
              {dateline}
            </AppText>
          )}
          {withRange && <RangeChip />}
        </View>
        <ScopeLine place="header" onPress={onScopePress} />
      </View>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
