import type { RouteDefinitions } from '../routeDefinition';

export type TimingParams = {
  TimingUpload: { sessionId: string };
};

export const timingRoutes: Partial<RouteDefinitions<TimingParams>> = {};
