import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AuthParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: undefined;
  SignedOutPrivacy: undefined;
};

export const authRoutes: RouteDefinitions<AuthParams> = {
  SignIn: { path: 'sign-in', getComponent: () => SignInScreen },
  CreateAccount: { path: 'create-account', getComponent: () => CreateAccountScreen },
  ForgotPassword: { path: 'forgot-password', getComponent: () => ForgotPasswordScreen },
  SignedOutPrivacy: { path: 'privacy', getComponent: () => PrivacyScreen },
};
