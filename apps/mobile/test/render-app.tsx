import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Adapters } from '@/adapters/adapters';
import { CurrentUserContext } from '@/api/current-user';
import type { UserDto } from '@/api/generated/api.schemas';
import { useApiConnection } from '@/api/use-api-connection';
import { AppProviders } from '@/app-providers';
import { navigationRef } from '@/navigation/navigation-ref';
import { STACK_ROUTE_NAMES } from '@/navigation/routes';
import { createFakeAdapters } from './fake-adapters';
import { mockApi } from './mock-api';

export function createUser(overrides: Partial<UserDto> = {}): UserDto {
  return {
    id: 'user-1',
    email: 'ananya.rao@example.com',
    role: 'candidate',
    plan: 'free',
    referralCode: 'ANYA7K2Q',
    points: 0,
    displayName: 'Ananya Rao',
    onboarded: true,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

interface RenderOptions {
  /** `null` starts signed out. */
  user?: UserDto | null;
  adapters?: Partial<Adapters>;
}

async function prepareAdapters({ user = createUser(), adapters: overrides }: RenderOptions) {
  const adapters = createFakeAdapters(overrides);
  mockApi.onGet('/health').reply(200);
  if (user) {
    await adapters.tokenStore.save({ token: `token-of-${user.id}`, userId: user.id });
    mockApi.onGet('/me').reply(200, user);
  }
  return adapters;
}

/** Renders the whole app, as an entry point does. */
export async function renderApp(options: RenderOptions = {}) {
  // Loaded on demand, so that a test of one screen does not load every feature.
  const { App } = jest.requireActual('@/app');
  const adapters = await prepareAdapters(options);
  render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => undefined);
  return { adapters };
}

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function ScreenHost({ adapters, user, component, params }) {
  if (!useApiConnection(adapters)) return null;
  return (
    <AppProviders adapters={adapters}>
      <CurrentUserContext value={user}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={component} />
            {STACK_ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </CurrentUserContext>
    </AppProviders>
  );
}

/** Renders one screen above the tabs, with the real providers and API client. Every other route is empty. */
export async function renderScreen(
  component,
  { params, user = createUser(), ...options }: RenderOptions & { params?: object } = {},
) {
  const adapters = await prepareAdapters({ user, ...options });
  render(<ScreenHost adapters={adapters} user={user} component={component} params={params} />);
  await act(async () => undefined);
  return { adapters };
}

export function getCurrentRoute() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

/** Waits for a button, presses it, and flushes the promises that the press starts. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
