import type { PartAction } from '@crossweight/core/parts/partChanges';
import { PartActionScreen } from '../../screens/parts/PartActionScreen';
import { PartDetailScreen } from '../../screens/parts/PartDetailScreen';
import { PartFormScreen } from '../../screens/parts/PartFormScreen';
import { PartsScreen } from '../../screens/parts/PartsScreen';
import { PartUsageScreen } from '../../screens/parts/PartUsageScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type PartsParams = {
  Parts: undefined;
  PartDetail: { partId: string };
  PartForm: { partId?: string; vehicleId?: string; kind?: 'tireSet' } | undefined;
  PartAction: { partId: string; action: PartAction };
  PartUsage: { partId: string };
};

export const partsRoutes: RouteDefinitions<PartsParams> = {
  Parts: { path: 'parts', getComponent: () => PartsScreen, showsTabBar: true },
  PartDetail: { path: 'part/:partId', getComponent: () => PartDetailScreen },
  PartForm: { path: 'part-form', getComponent: () => PartFormScreen },
  PartAction: { path: 'part/:partId/:action(install|move|remove|rebuild)', getComponent: () => PartActionScreen },
  PartUsage: { path: 'part/:partId/usage', getComponent: () => PartUsageScreen },
};
