import type { RouteDefinitions } from '../routeDefinition';

export type SyncParams = {
  ExportData: undefined;
  RejectedRecords: undefined;
  ReplacedVersions: undefined;
  ReplacedVersion: { versionId: string };
};

export const syncRoutes: Partial<RouteDefinitions<SyncParams>> = {};
