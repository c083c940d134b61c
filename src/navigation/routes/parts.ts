import type { RouteDefinitions } from '../routeDefinition';

export type PartsParams = {
  Parts: undefined;
};

export const partsRoutes: Partial<RouteDefinitions<PartsParams>> = {};
