import { AccountScreen } from '../../screens/account/AccountScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AccountParams = {
  Account: undefined;
  Privacy: undefined;
};

export const accountRoutes: Partial<RouteDefinitions<AccountParams>> = {
  Account: { path: '', getComponent: () => AccountScreen },
};
