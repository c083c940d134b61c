import {
  type BottomTabBarProps,
  type BottomTabScreenProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { ScreenStack } from './ScreenStack';
import { listTabStackRoutes } from './signedInRoutes';
import { TabBar } from './TabBar';
import { TAB_NAMES, TABS } from './tabs';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

function TabStack({ route }: BottomTabScreenProps<TabParams>) {
  return <ScreenStack routes={listTabStackRoutes(TABS[route.name].rootName)} />;
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
