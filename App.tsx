import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/app/AppearanceProvider';
import { CrashBoundary } from './src/components/app/CrashBoundary';
import { DatabaseGate } from './src/components/app/DatabaseGate';
import { DialogHost } from './src/components/app/DialogHost';
import { SnackbarHost } from './src/components/app/SnackbarHost';
import { KeyboardProvider } from './src/components/common/keyboard';
import type { DatabaseOpener } from './src/device/deviceDatabase';
import { useDatabaseState } from './src/hooks/useDatabaseState';
import { ServicesContext } from './src/hooks/useServices';
import { i18n } from './src/i18n/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppServices } from './src/services/appServices';
import { useAccountStore } from './src/stores/accountStore';
import { fontAssets } from './src/theme/fontAssets';

void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  openDatabase: DatabaseOpener;
}

export function App({ services, openDatabase }: AppProps) {
  const databaseState = useDatabaseState(openDatabase);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppearanceProvider>
            <ServicesContext value={services}>
              <DatabaseGate state={databaseState}>
                <CrashBoundary>{(areFontsLoaded || fontError) && <AccountGate />}</CrashBoundary>
              </DatabaseGate>
              <DialogHost />
              <SnackbarHost />
            </ServicesContext>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

function AccountGate() {
  const isSignedIn = useAccountStore((state) => state.status === 'signedIn');
  useEffect(() => hideSplashScreen(), []);
  return <AppNavigator isSignedIn={isSignedIn} />;
}
