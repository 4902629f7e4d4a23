import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './hooks/useServices';
import './i18n';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/CrashScreen';
import { createStore } from './store/createStore';

/** `services` holds every device adapter; see services/createNativeServices.js. */
export default function App({ services }) {
  const [store] = useState(() => createStore(services.storage));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
