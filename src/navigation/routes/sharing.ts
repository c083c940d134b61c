import type { RouteDefinitions } from '../routeDefinition';

export type SharingParams = {
  ShareSetup: { setupId: string };
  EnterShareCode: undefined;
  SharedSetup: { code: string };
  MyShares: undefined;
};

export const sharingRoutes: Partial<RouteDefinitions<SharingParams>> = {};
