import { GarageScreen } from '../../screens/garage/GarageScreen';
import { StartRacingScreen } from '../../screens/garage/StartRacingScreen';
import { VehicleDetailScreen } from '../../screens/garage/VehicleDetailScreen';
import { VehicleFormScreen } from '../../screens/garage/VehicleFormScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type GarageParams = {
  Garage: undefined;
  VehicleDetail: { vehicleId: string };
  /** By default, saving a new vehicle opens it. */
  VehicleForm: { vehicleId?: string; afterSave?: 'back' } | undefined;
  StartRacing: { vehicleId: string };
};

export const garageRoutes: RouteDefinitions<GarageParams> = {
  Garage: { path: '', getComponent: () => GarageScreen },
  VehicleDetail: { path: 'vehicle/:vehicleId', getComponent: () => VehicleDetailScreen, showsTabBar: true },
  VehicleForm: { path: 'vehicle-form', getComponent: () => VehicleFormScreen, showsTabBar: true },
  StartRacing: { path: 'vehicle/:vehicleId/start-racing', getComponent: () => StartRacingScreen },
};
