import { ExportDataScreen } from '../../screens/sync/ExportDataScreen';
import { RejectedRecordsScreen } from '../../screens/sync/RejectedRecordsScreen';
import { ReplacedVersionScreen } from '../../screens/sync/ReplacedVersionScreen';
import { ReplacedVersionsScreen } from '../../screens/sync/ReplacedVersionsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type SyncParams = {
  ExportData: undefined;
  RejectedRecords: undefined;
  ReplacedVersions: undefined;
  ReplacedVersion: { versionId: string };
};

export const syncRoutes: RouteDefinitions<SyncParams> = {
  ExportData: { path: 'export', getComponent: () => ExportDataScreen, showsTabBar: true },
  RejectedRecords: { path: 'sync/rejected', getComponent: () => RejectedRecordsScreen },
  ReplacedVersions: { path: 'sync/replaced', getComponent: () => ReplacedVersionsScreen },
  ReplacedVersion: { path: 'sync/replaced/:versionId', getComponent: () => ReplacedVersionScreen },
};
