import { render, renderHook, type RenderHookResult } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';

import { navigationRef } from '@/navigation/navigationRef';
import type { RootScreenProps, RootStackParamList, RouteName } from '@/navigation/types';
import type { ProfilePublic } from '@/services/apis/schema.generated';
import type { Adapters } from '@/services/device';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { useSessionStore } from '@/store/sessionStore';

import { createTestAdapters } from './createTestAdapters';
import { buildProfile } from './fixtures/users';
import { ROUTE_NAMES } from './routeNames';
import { TestProviders } from './TestProviders';
import { TestStack } from './TestStack';

type RenderOptions = {
  adapters?: Adapters;
  /** The signed-in user, `buildProfile()` by default. `null` renders without a session. */
  profile?: ProfilePublic | null;
};

type TestRoute = { name: RouteName; params?: object };

export const TEST_SESSION_TOKEN = 'test-session-token';

/** Stands in for a route name when the subject is a tab, a component or a hook. */
const SUBJECT_ROUTE: TestRoute = { name: 'Welcome' };

function signIn(profile: ProfilePublic | null = buildProfile()): void {
  if (profile === null) return;
  useSessionStore.getState().startSession(TEST_SESSION_TOKEN);
  queryClient.setQueryData(queryKeys.profile, profile);
}

/** A real stack with `route` above `Tabs`, in which every other route is blank. */
function createWrapper(route: TestRoute, adapters: Adapters): ComponentType<PropsWithChildren> {
  const navigationState = { routes: [{ name: 'Tabs' }, route] };

  return function Wrapper({ children }: PropsWithChildren): ReactElement {
    return (
      <TestProviders adapters={adapters} navigationState={navigationState}>
        <TestStack.Navigator>
          {ROUTE_NAMES.map((name) => (
            <TestStack.Screen key={name} name={name}>
              {(): ReactNode => (name === route.name ? children : null)}
            </TestStack.Screen>
          ))}
        </TestStack.Navigator>
      </TestProviders>
    );
  };
}

/** Renders a stack screen under its route name, with `params` as its route parameters. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  Screen: ComponentType<RootScreenProps<Name>>,
  options: RenderOptions & { params?: RootStackParamList[Name] } = {},
): Promise<{ adapters: Adapters }> {
  const { adapters = createTestAdapters(), profile, params } = options;
  const route = { key: name, name, params } as unknown as RootScreenProps<Name>['route'];
  signIn(profile);
  await render(<Screen route={route} />, { wrapper: createWrapper({ name, params }, adapters) });
  return { adapters };
}

/** Renders a component, or a screen without parameters, inside the app's providers. */
export async function renderWithProviders(
  element: ReactElement,
  { adapters = createTestAdapters(), profile }: RenderOptions = {},
): Promise<{ adapters: Adapters }> {
  signIn(profile);
  await render(element, { wrapper: createWrapper(SUBJECT_ROUTE, adapters) });
  return { adapters };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  { adapters = createTestAdapters(), profile }: RenderOptions = {},
): Promise<RenderHookResult<Result, unknown> & { adapters: Adapters }> {
  signIn(profile);
  const rendered = await renderHook(useHook, { wrapper: createWrapper(SUBJECT_ROUTE, adapters) });
  return { ...rendered, adapters };
}

/** The focused route. It is `Tabs` after the subject has gone back. */
export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
