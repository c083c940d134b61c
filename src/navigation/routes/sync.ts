import type { RouteDefinitions } from '../routeDefinition';

export type SyncParams = {
  ExportData: undefined;
};

export const syncRoutes: Partial<RouteDefinitions<SyncParams>> = {};
