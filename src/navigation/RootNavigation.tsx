import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { TabBar } from '../components';
import { GuideScreen, LiveScreen, ProgressScreen, ReadScreen, ResultScreen, SessionScreen } from '../screens';
import { useTheme } from '../theme';
import type { RootStackParamList, TabParamList } from '../types';

const Tabs = createBottomTabNavigator<TabParamList>();
const Pages = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own header. */
const NO_HEADER = { headerShown: false };

const drawTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={drawTabBar}>
      <Tabs.Screen name="Live" component={LiveScreen} />
      <Tabs.Screen name="Read" component={ReadScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Guide" component={GuideScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigation(): ReactElement {
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Pages.Navigator screenOptions={NO_HEADER}>
        <Pages.Screen name="Tabs" component={MainTabs} />
        <Pages.Screen name="Result" component={ResultScreen} />
        <Pages.Screen name="Session" component={SessionScreen} />
        <Pages.Screen name="GuideTopic" component={GuideScreen} />
      </Pages.Navigator>
    </NavigationContainer>
  );
}
