import { GarageScreen } from '../../screens/garage/GarageScreen';
import { StartRacingScreen } from '../../screens/garage/StartRacingScreen';
import { VehicleDetailScreen } from '../../screens/garage/VehicleDetailScreen';
import { VehicleFormScreen } from '../../screens/garage/VehicleFormScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type GarageParams = {
  Garage: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId: string } | undefined;
  StartRacing: { vehicleId: string };
};

export const garageRoutes: RouteDefinitions<GarageParams> = {
  Garage: { path: '', getComponent: () => GarageScreen },
  VehicleDetail: { path: 'vehicle/:vehicleId', getComponent: () => VehicleDetailScreen, showsTabBar: true },
  VehicleForm: { path: 'vehicle-form', getComponent: () => VehicleFormScreen },
  StartRacing: { path: 'vehicle/:vehicleId/start-racing', getComponent: () => StartRacingScreen },
};
