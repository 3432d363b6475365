import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenErrorBoundary } from '@/components/ui/ScreenErrorBoundary';
import type { TabParamList } from '@/routes';
import { MetronomeScreen } from '@/screens/MetronomeScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Metronome"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Metronome" component={MetronomeScreen} />
    </Tab.Navigator>
  );
}
