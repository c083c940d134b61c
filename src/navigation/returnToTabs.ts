import type { AppNavigation } from './types';

// `initial: false` keeps the tab's first screen underneath; `pop` reuses the detail screen if it is already open.

export function returnToGarage(navigation: AppNavigation): void {
  navigation.popTo('Tabs', { screen: 'GarageTab', params: { screen: 'Garage', pop: true } });
}

export function returnToVehicle(navigation: AppNavigation, vehicleId: string): void {
  navigation.popTo('Tabs', {
    screen: 'GarageTab',
    params: { screen: 'VehicleDetail', params: { vehicleId }, initial: false, pop: true },
  });
}

export function returnToWeekend(navigation: AppNavigation, weekendId: string): void {
  navigation.popTo('Tabs', {
    screen: 'WeekendsTab',
    params: { screen: 'WeekendDetail', params: { weekendId }, initial: false, pop: true },
  });
}
