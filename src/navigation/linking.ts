import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { authRoutes } from './routes/auth';
import { listRootStackRoutes, listTabStackRoutes, type RouteEntry } from './signedInRoutes';
import { TABS } from './tabs';
import type { AppParams } from './types';

/** The API owns the server's root; screens and share links are under this path. */
export const APP_BASE_PATH = 'app';

function mapNamesToPaths(routes: RouteEntry[]) {
  return Object.fromEntries(routes.map(([name, { path }]) => [name, path]));
}

function buildSignedInConfig(): LinkingOptions<AppParams>['config'] {
  const tabScreens = Object.fromEntries(
    Object.entries(TABS).map(([name, { path, rootName }]) => [
      name,
      { path, initialRouteName: rootName, screens: mapNamesToPaths(listTabStackRoutes(rootName)) },
    ]),
  );
  return {
    path: APP_BASE_PATH,
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabScreens }, ...mapNamesToPaths(listRootStackRoutes()) },
  };
}

function buildSignedOutConfig(): LinkingOptions<AppParams>['config'] {
  return { path: APP_BASE_PATH, initialRouteName: 'SignIn', screens: mapNamesToPaths(Object.entries(authRoutes)) };
}

export function buildLinkingOptions(isSignedIn: boolean, serverUrl: string): LinkingOptions<AppParams> {
  return {
    prefixes: [createURL(''), serverUrl],
    config: isSignedIn ? buildSignedInConfig() : buildSignedOutConfig(),
  };
}
