import { AccountScreen } from '../../screens/account/AccountScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AccountParams = {
  Account: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
};

export const accountRoutes: RouteDefinitions<AccountParams> = {
  Account: { path: '', getComponent: () => AccountScreen },
  ChangePassword: { path: 'change-password', getComponent: () => ChangePasswordScreen },
  Privacy: { path: 'privacy', getComponent: () => PrivacyScreen },
};
