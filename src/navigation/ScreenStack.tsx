import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { CrashBoundary } from '../components/app/CrashBoundary';
import type { RouteEntry } from './signedInRoutes';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function renderScreenLayout({ children }: { children: ReactElement }) {
  return <CrashBoundary>{children}</CrashBoundary>;
}

/** A native stack whose initial screen is the first of `routes`. */
export function ScreenStack({ routes }: { routes: RouteEntry[] }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {routes.map(([name, { getComponent }]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
