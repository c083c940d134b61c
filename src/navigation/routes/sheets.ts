import { SetupEditorScreen } from '../../screens/sheets/SetupEditorScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type SheetsParams = {
  SetupEditor: { vehicleId: string; setupId?: string };
};

export const sheetsRoutes: RouteDefinitions<SheetsParams> = {
  SetupEditor: { path: 'setup/:vehicleId/:setupId?', getComponent: () => SetupEditorScreen },
};
