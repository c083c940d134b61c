import type { RouteDefinitions } from '../routeDefinition';

export type InsightsParams = {
  Compare: { leftSetupId: string; rightSetupId?: string };
  EventReview: { weekendId: string };
  TrackBook: { vehicleId?: string } | undefined;
  FieldHistory: { vehicleId: string; fieldKey: string };
  Search: undefined;
};

export const insightsRoutes: Partial<RouteDefinitions<InsightsParams>> = {};
