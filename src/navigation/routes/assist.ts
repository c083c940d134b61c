import type { RouteDefinitions } from '../routeDefinition';

export type AssistParams = {
  Assist: { setupId: string };
};

export const assistRoutes: Partial<RouteDefinitions<AssistParams>> = {};
