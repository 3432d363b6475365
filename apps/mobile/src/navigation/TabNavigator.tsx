import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { useAppStore } from '@/hooks/useAppStore';
import type { TabParamList } from '@/routes';
import { MetronomeScreen } from '@/screens/MetronomeScreen';
import { MusicScreen } from '@/screens/MusicScreen';
import { NoiseScreen } from '@/screens/NoiseScreen';
import { RecognizeScreen } from '@/screens/RecognizeScreen';
import { TabBar } from './TabBar';
import { usePaywallRequests } from './usePaywallRequests';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const requestInterstitial = useAppStore('ads', (state) => state.requestInterstitial);
  usePaywallRequests();

  return (
    <Tab.Navigator
      initialRouteName="Metronome"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <TabBar {...props} onTabChange={() => void requestInterstitial()} />
        </>
      )}
    >
      <Tab.Screen name="Music" component={MusicScreen} />
      <Tab.Screen name="Recognize" component={RecognizeScreen} />
      <Tab.Screen name="Noise" component={NoiseScreen} />
      <Tab.Screen name="Metronome" component={MetronomeScreen} />
    </Tab.Navigator>
  );
}
