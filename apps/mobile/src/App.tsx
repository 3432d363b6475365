import { useEffect, useState, type ComponentType } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayErrorBoundary } from '@/components/layout/OverlayErrorBoundary';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { StoresContext } from '@/hooks/useAppStore';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';
import { hydrateStores } from '@/stores/hydrateStores';
import { darkTheme, lightTheme, ThemeContext } from '@/theme/useTheme';

/** Builds the stores on `services` and returns the app's root component. */
export function createApp(services: Services): ComponentType {
  const stores = createStores(services);
  const hydration = hydrateStores(stores, 'hydrate');
  let deferredHydration: Promise<void> | undefined;

  // Android can mount the root again in the same process, so this may be called more than once.
  function handleNavigationReady() {
    requestAnimationFrame(() => {
      deferredHydration ??= hydrateStores(stores, 'hydrateDeferred');
    });
  }

  return function App() {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    const [isHydrated, setIsHydrated] = useState(false);

    useEffect(() => {
      void hydration.then(() => setIsHydrated(true));
    }, []);

    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeContext value={theme}>
            <StoresContext value={stores}>
              {isHydrated && <RootNavigator onReady={handleNavigationReady} />}
              <OverlayErrorBoundary>
                <OverlayHost />
              </OverlayErrorBoundary>
            </StoresContext>
          </ThemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
