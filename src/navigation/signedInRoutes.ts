import type { RouteDefinition } from './routeDefinition';
import { type AccountParams, accountRoutes } from './routes/account';
import { type AssistParams, assistRoutes } from './routes/assist';
import { type GarageParams, garageRoutes } from './routes/garage';
import { type InsightsParams, insightsRoutes } from './routes/insights';
import { type PartsParams, partsRoutes } from './routes/parts';
import { type ScheduleParams, scheduleRoutes } from './routes/schedule';
import { type SharingParams, sharingRoutes } from './routes/sharing';
import { type SheetsParams, sheetsRoutes } from './routes/sheets';
import { type SyncParams, syncRoutes } from './routes/sync';
import { type TimingParams, timingRoutes } from './routes/timing';
import { type WeekendsParams, weekendsRoutes } from './routes/weekends';
import { TABS } from './tabs';

export type SignedInParams = AccountParams &
  AssistParams &
  GarageParams &
  InsightsParams &
  PartsParams &
  ScheduleParams &
  SharingParams &
  SheetsParams &
  SyncParams &
  TimingParams &
  WeekendsParams;

const signedInRoutes: Record<string, RouteDefinition> = {
  ...accountRoutes,
  ...assistRoutes,
  ...garageRoutes,
  ...insightsRoutes,
  ...partsRoutes,
  ...scheduleRoutes,
  ...sharingRoutes,
  ...sheetsRoutes,
  ...syncRoutes,
  ...timingRoutes,
  ...weekendsRoutes,
};

const tabRootNames: string[] = Object.values(TABS).map((tab) => tab.rootName);

export type RouteEntry = [name: string, definition: RouteDefinition];

/** The root stack holds every screen but the tabs' first ones, so that any screen can open any other. */
export function listRootStackRoutes(): RouteEntry[] {
  return Object.entries(signedInRoutes).filter(([name]) => !tabRootNames.includes(name));
}

export function listTabStackRoutes(rootName: string): RouteEntry[] {
  return [
    ...Object.entries(signedInRoutes).filter(([name]) => name === rootName),
    ...listRootStackRoutes().filter(([, definition]) => definition.showsTabBar),
  ];
}
