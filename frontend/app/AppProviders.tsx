import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmProvider, ToastProvider } from '@/components/ui';
import { ServicesContext } from '@/hooks/app/useServices';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';

import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <ToastProvider>
                <PortalProvider shouldAddRootHost={false}>
                  <ConfirmProvider>
                    {children}
                    {/* Inside every provider, so that a sheet's content can ask for confirmation. */}
                    <PortalHost name="root" />
                  </ConfirmProvider>
                </PortalProvider>
              </ToastProvider>
            </ThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
