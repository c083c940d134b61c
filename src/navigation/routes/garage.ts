import { GarageScreen } from '../../screens/garage/GarageScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type GarageParams = {
  Garage: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId?: string; templateId?: string } | undefined;
  StartRacing: { vehicleId: string };
};

export const garageRoutes: Partial<RouteDefinitions<GarageParams>> = {
  Garage: { path: '', getComponent: () => GarageScreen },
};
