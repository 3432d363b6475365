import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Feature } from '@tactwell/core/usage';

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
  Paywall: { limitedFeature: Feature } | undefined;
};
