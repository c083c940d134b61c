import type { SessionTab } from '../../db/sessions/unsavedDrafts';
import { SessionReadingsScreen } from '../../screens/weekends/SessionReadingsScreen';
import { SessionScreen } from '../../screens/weekends/SessionScreen';
import { WeekendDetailScreen } from '../../screens/weekends/WeekendDetailScreen';
import { WeekendFormScreen } from '../../screens/weekends/WeekendFormScreen';
import { WeekendsScreen } from '../../screens/weekends/WeekendsScreen';
import type { RouteDefinitions } from '../routeDefinition';

/** Initial values of a new weekend. */
export interface WeekendPrefill {
  vehicleId?: string;
  track?: string;
  startDate?: string;
  scheduleEventId?: string;
}

export type WeekendsParams = {
  Weekends: undefined;
  WeekendDetail: { weekendId: string };
  WeekendForm: ({ weekendId?: string } & WeekendPrefill) | undefined;
  Session: { sessionId: string; tab?: SessionTab };
  SessionReadings: { sessionId: string };
};

export const weekendsRoutes: RouteDefinitions<WeekendsParams> = {
  Weekends: { path: '', getComponent: () => WeekendsScreen },
  WeekendDetail: { path: 'weekend/:weekendId', getComponent: () => WeekendDetailScreen, showsTabBar: true },
  WeekendForm: { path: 'weekend-form', getComponent: () => WeekendFormScreen, showsTabBar: true },
  Session: { path: 'session/:sessionId', getComponent: () => SessionScreen },
  SessionReadings: { path: 'session/:sessionId/readings', getComponent: () => SessionReadingsScreen },
};
