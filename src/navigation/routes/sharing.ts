import { CompareSharedScreen } from '../../screens/sharing/CompareSharedScreen';
import { EnterShareCodeScreen } from '../../screens/sharing/EnterShareCodeScreen';
import { MySharesScreen } from '../../screens/sharing/MySharesScreen';
import { ShareCodeScreen } from '../../screens/sharing/ShareCodeScreen';
import { SharedSetupScreen } from '../../screens/sharing/SharedSetupScreen';
import { ShareSetupScreen } from '../../screens/sharing/ShareSetupScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type SharingParams = {
  ShareSetup: { setupId: string };
  ShareCode: { code: string };
  MyShares: undefined;
  EnterShareCode: undefined;
  SharedSetup: { code: string };
  CompareShared: { code: string; setupId?: string };
};

export const sharingRoutes: RouteDefinitions<SharingParams> = {
  ShareSetup: { path: 'share-setup/:setupId', getComponent: () => ShareSetupScreen },
  ShareCode: { path: 'share/:code', getComponent: () => ShareCodeScreen },
  MyShares: { path: 'my-shares', getComponent: () => MySharesScreen, showsTabBar: true },
  EnterShareCode: { path: 'enter-code', getComponent: () => EnterShareCodeScreen },
  SharedSetup: { path: 'shared/:code', getComponent: () => SharedSetupScreen },
  CompareShared: { path: 'shared/:code/compare', getComponent: () => CompareSharedScreen },
};
