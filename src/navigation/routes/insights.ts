import { CompareScreen } from '../../screens/insights/CompareScreen';
import { EventReviewScreen } from '../../screens/insights/EventReviewScreen';
import { FieldHistoryScreen } from '../../screens/insights/FieldHistoryScreen';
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

export const insightsRoutes: RouteDefinitions<InsightsParams> = {
  Compare: { path: 'compare', getComponent: () => CompareScreen, showsTabBar: true },
  EventReview: { path: 'review/:weekendId', getComponent: () => EventReviewScreen },
  FieldHistory: { path: 'history/:vehicleId/:fieldKey', getComponent: () => FieldHistoryScreen },
  TrackBook: { path: 'track-book', getComponent: () => TrackBookScreen, showsTabBar: true },
  TrackDetail: { path: 'track/:vehicleId', getComponent: () => TrackDetailScreen, showsTabBar: true },
  Search: { path: 'search', getComponent: () => SearchScreen },
};
