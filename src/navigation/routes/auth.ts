import type { RouteDefinitions } from '../routeDefinition';

export type AuthParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: undefined;
};

export const authRoutes: Partial<RouteDefinitions<AuthParams>> = {};
