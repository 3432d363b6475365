import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Metronome: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};
