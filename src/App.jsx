import '../global.css';
import './locales/i18n';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { configureClient } from './api/client';
import { ConfirmProvider } from './components/feedback/ConfirmProvider';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastProvider } from './components/feedback/ToastProvider';
import { SheetStackProvider } from './components/layout/SheetStack';
import { usePendingLink } from './navigation/deepLinks';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { createStore } from './store/createStore';
import { restoreSession } from './store/session';
import { ThemeProvider } from './theme/ThemeProvider';

function addForegroundListener(listener) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}

/** `services` holds the adapters of src/services, or their stand-ins. */
export function App({ services }) {
  const [store] = useState(createStore);
  // Outside the ErrorBoundary, so that restarting does not reopen a link that crashed.
  const pendingLink = usePendingLink();

  useEffect(() => {
    configureClient(services.transport, store);
    onlineManager.setEventListener(services.network.addListener);
    focusManager.setEventListener(addForegroundListener);
    store.dispatch(restoreSession());
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ThemeProvider>
                <ErrorBoundary>
                  <SheetStackProvider>
                    <ToastProvider>
                      <ConfirmProvider>
                        <RootNavigator pendingLink={pendingLink} />
                      </ConfirmProvider>
                    </ToastProvider>
                  </SheetStackProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
