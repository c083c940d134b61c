import { EventDetailScreen } from '../../screens/schedule/EventDetailScreen';
import { EventFormScreen } from '../../screens/schedule/EventFormScreen';
import { ScheduleScreen } from '../../screens/schedule/ScheduleScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type ScheduleParams = {
  Schedule: { month?: string; date?: string } | undefined;
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; date?: string } | undefined;
};

export const scheduleRoutes: RouteDefinitions<ScheduleParams> = {
  Schedule: { path: '', getComponent: () => ScheduleScreen },
  EventDetail: { path: 'event/:eventId', getComponent: () => EventDetailScreen },
  EventForm: { path: 'event-form', getComponent: () => EventFormScreen },
};
