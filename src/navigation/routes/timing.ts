import { LapEditorScreen } from '../../screens/timing/LapEditorScreen';
import { TimingReviewScreen } from '../../screens/timing/TimingReviewScreen';
import { TimingUploadScreen } from '../../screens/timing/TimingUploadScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type TimingParams = {
  TimingUpload: { sessionId: string };
  TimingReview: { uploadId: string };
  LapEditor: { sessionId: string };
};

export const timingRoutes: RouteDefinitions<TimingParams> = {
  TimingUpload: { path: 'session/:sessionId/upload', getComponent: () => TimingUploadScreen },
  TimingReview: { path: 'upload/:uploadId', getComponent: () => TimingReviewScreen },
  LapEditor: { path: 'session/:sessionId/laps', getComponent: () => LapEditorScreen },
};
