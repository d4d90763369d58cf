import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GUIDE, LIVE, PROGRESS, READ } from '../../content';
import type { TabParamList } from '../../types';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './TabBar.styles';

const TABS: Record<keyof TabParamList, { title: string; icon: IconName }> = {
  Live: { title: LIVE.title, icon: 'trace' },
  Read: { title: READ.title, icon: 'page' },
  Progress: { title: PROGRESS.title, icon: 'bars' },
  Guide: { title: GUIDE.title, icon: 'compass' },
};

/** iOS has no trait for a tab, and would not say that it can be activated. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Grows with the text size, which the library's own bar does not. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function open(key: string, name: string): void {
    // On the selected tab, this is what returns its screen to the top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { title, icon } = TABS[name as keyof TabParamList];
          const selected = index === state.index;
          const color = selected ? 'accent' : 'inkSoft';
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              label={title}
              aria-selected={selected}
              onPress={() => open(key, name)}
              style={styles.tab}
            >
              {/* Fabric would otherwise make and drop a native view as its colour comes and goes. */}
              <View collapsable={false} style={[styles.pill, selected && styles.selectedPill]}>
                <Icon name={icon} color={color} />
              </View>
              <AppText variant="tab" color={color}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
