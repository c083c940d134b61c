import type { RouteDefinitions } from '../routeDefinition';

export type SheetsParams = {
  SetupEditor: { vehicleId: string; setupId?: string };
};

export const sheetsRoutes: Partial<RouteDefinitions<SheetsParams>> = {};
