import { SearchScreen } from '../../screens/insights/SearchScreen';
import { TrackBookScreen } from '../../screens/insights/TrackBookScreen';
import { TrackDetailScreen } from '../../screens/insights/TrackDetailScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type InsightsParams = {
  /** At least one of the two. */
  Compare: { leftSetupId?: string; rightSetupId?: string };
  EventReview: { weekendId: string };
  TrackBook: { vehicleId?: string } | undefined;
  TrackDetail: { vehicleId: string; track: string };
  FieldHistory: { vehicleId: string; fieldKey: string };
  Search: undefined;
};

export const insightsRoutes: Partial<RouteDefinitions<InsightsParams>> = {
  TrackBook: { path: 'track-book', getComponent: () => TrackBookScreen, showsTabBar: true },
  TrackDetail: { path: 'track/:vehicleId', getComponent: () => TrackDetailScreen, showsTabBar: true },
  Search: { path: 'search', getComponent: () => SearchScreen },
};
