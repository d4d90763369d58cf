import type { NavigatorScreenParams } from '@react-navigation/native';

export type GuideTopic =
  | 'live'
  | 'hertz'
  | 'median'
  | 'percentiles'
  | 'spread'
  | 'timeInRange'
  | 'voiced'
  | 'overTime'
  | 'progress'
  | 'tips'
  | 'limits'
  | 'method'
  | 'scope'
  | 'medical'
  | 'storage';

export type TabParamList = { Live: undefined; Read: undefined; Progress: undefined; Guide: undefined };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Result: undefined;
  Session: { id: string };
  GuideTopic: { topic: GuideTopic };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type its hooks
    interface RootParamList extends RootStackParamList {}
  }
}
