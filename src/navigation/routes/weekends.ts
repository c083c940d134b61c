import { WeekendsScreen } from '../../screens/weekends/WeekendsScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type WeekendsParams = {
  Weekends: undefined;
  WeekendDetail: { weekendId: string };
  WeekendForm:
    | { weekendId?: string; vehicleId?: string; track?: string; startDate?: string; scheduleEventId?: string }
    | undefined;
  Session: { sessionId: string; tab?: 'setup' | 'feedback' | 'timing' };
  SessionReadings: { sessionId: string };
};

export const weekendsRoutes: Partial<RouteDefinitions<WeekendsParams>> = {
  Weekends: { path: '', getComponent: () => WeekendsScreen },
};
