import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from './route-params';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const tabPaths = Object.fromEntries(Object.entries(TAB_ROUTES).map(([name, { path }]) => [name, path]));

const stackPaths = Object.fromEntries(
  Object.entries(STACK_ROUTES).flatMap(([name, { path, parse }]) => (path ? [[name, { path, parse }]] : [])),
);

export function createLinkingOptions(): LinkingOptions<StackParams> {
  return {
    prefixes: [createURL('/')],
    // initialRouteName puts the tabs below a screen opened from a cold start, so that Back has a target.
    config: { initialRouteName: 'Tabs', screens: { ...stackPaths, Tabs: { screens: tabPaths } } },
  };
}
