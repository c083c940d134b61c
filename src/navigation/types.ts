import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParams } from './routes/auth';
import type { SignedInParams } from './signedInRoutes';
import type { TabName } from './tabs';

export type TabParams = Record<TabName, NavigatorScreenParams<SignedInParams> | undefined>;
export type AppParams = AuthParams & SignedInParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;
export type AppNavigation = NativeStackNavigationProp<AppParams>;
