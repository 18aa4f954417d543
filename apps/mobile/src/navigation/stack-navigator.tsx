import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getScreen } from './get-screen';
import type { StackParams } from './route-params';
import { STACK_ROUTE_NAMES, STACK_ROUTES, type Stage } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

const TASK_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };

export function StackNavigator({ stage }: { stage: Stage }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      // Opens a link that arrived before sign-in or onboarding once its screen exists.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(STACK_ROUTES[route.name].isTask && TASK_OPTIONS),
        ...(isMotionReduced && { animation: 'none' }),
      })}
    >
      {STACK_ROUTE_NAMES.filter((name) => STACK_ROUTES[name].stages.includes(stage)).map((name) =>
        name === 'Tabs' ? (
          <Stack.Screen key={name} name={name}>
            {() => <TabNavigator stage={stage} />}
          </Stack.Screen>
        ) : (
          <Stack.Screen key={name} name={name} component={getScreen(name)} />
        ),
      )}
    </Stack.Navigator>
  );
}
