import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Music: undefined;
  Recognize: undefined;
  Noise: undefined;
  Metronome: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  History: undefined;
  Settings: undefined;
};
