import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { SignedInTasks } from '../components/app/SignedInTasks';
import { useServices } from '../hooks/useServices';
import { useShareLinkCapture } from '../hooks/useShareLinks';
import { palettes } from '../theme/palettes';
import { PaletteNameContext } from '../theme/themedStyles';
import { buildLinkingOptions } from './linking';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigationRef';
import { authRoutes } from './routes/auth';
import { ScreenStack } from './ScreenStack';
import { listRootStackRoutes, type RouteEntry } from './signedInRoutes';

// The default on phones. In a browser it takes inactive tabs out of the layout and the keyboard order.
if (Platform.OS === 'web') enableScreens();

const TABS_ROUTE: RouteEntry = ['Tabs', { path: '', getComponent: () => MainTabs }];

export function AppNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const { serverUrl } = useServices();
  const paletteName = useContext(PaletteNameContext);
  const [isReady, setIsReady] = useState(false);
  useShareLinkCapture();

  const linking = useMemo(() => buildLinkingOptions(isSignedIn, serverUrl), [isSignedIn, serverUrl]);
  const stack = useMemo(
    () => <ScreenStack routes={isSignedIn ? [TABS_ROUTE, ...listRootStackRoutes()] : Object.entries(authRoutes)} />,
    [isSignedIn],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: paletteName === 'dark',
      colors: { ...DefaultTheme.colors, background: palettes[paletteName].page },
    }),
    [paletteName],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {stack}
      {isSignedIn && isReady && <SignedInTasks />}
    </NavigationContainer>
  );
}
