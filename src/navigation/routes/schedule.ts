import { ScheduleScreen } from '../../screens/schedule/ScheduleScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type ScheduleParams = {
  Schedule: undefined;
  EventDetail: { eventId: string };
};

export const scheduleRoutes: Partial<RouteDefinitions<ScheduleParams>> = {
  Schedule: { path: '', getComponent: () => ScheduleScreen },
};
