import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { PillTabBar } from '@/components/pill-tab-bar';
import { getScreen } from './get-screen';
import type { TabParams } from './route-params';
import { TAB_ROUTE_NAMES, TAB_ROUTES, type Stage } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator({ stage }: { stage: Stage }): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <PillTabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ focused, color, size }) => (
          <Ionicons
            name={TAB_ROUTES[route.name][focused ? 'activeIcon' : 'icon']}
            color={color}
            size={size}
            aria-hidden
          />
        ),
      })}
    >
      {TAB_ROUTE_NAMES.filter((name) => TAB_ROUTES[name].stage === stage).map((name) => (
        <Tabs.Screen key={name} name={name} component={getScreen(name)} />
      ))}
    </Tabs.Navigator>
  );
}
