import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './src/components/Common/Overlay/ToastHost';
import type { Device } from './src/device/device';
import { Launch } from './src/navigation/Launch';
import { AppearanceProvider } from './src/providers/AppearanceProvider';
import { LanguageProvider } from './src/providers/LanguageProvider';
import { DeviceContext } from './src/providers/device';
import { createStore } from './src/store/store';

export function App({ device }: { device: Device }) {
  const [store] = useState(() => createStore(device.repository));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <AppearanceProvider>
              <LanguageProvider>
                <Launch />
                <ToastHost />
              </LanguageProvider>
            </AppearanceProvider>
          </StoreProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
