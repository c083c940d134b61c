import { AssistHistoryScreen } from '../../screens/assist/AssistHistoryScreen';
import { AssistScreen } from '../../screens/assist/AssistScreen';
import { TuningGuideScreen } from '../../screens/assist/TuningGuideScreen';
import { TuningTopicScreen } from '../../screens/assist/TuningTopicScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type AssistParams = {
  /** `setupId` is a base setup or a session's setup. */
  Assist: { setupId: string };
  AssistHistory: { vehicleId: string };
  TuningGuide: { setupId: string };
  TuningTopic: { setupId: string; topicId: string };
};

export const assistRoutes: RouteDefinitions<AssistParams> = {
  Assist: { path: 'assist/:setupId', getComponent: () => AssistScreen },
  AssistHistory: { path: 'assist-history/:vehicleId', getComponent: () => AssistHistoryScreen },
  TuningGuide: { path: 'guide/:setupId', getComponent: () => TuningGuideScreen },
  TuningTopic: { path: 'guide/:setupId/:topicId', getComponent: () => TuningTopicScreen },
};
