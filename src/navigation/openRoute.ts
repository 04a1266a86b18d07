import { StackActions } from '@react-navigation/native';

import { navigationRef } from './navigationRef';
import type { RootRoute } from './types';

export function isRouteOpen({ name, params }: RootRoute): boolean {
  const currentRoute = navigationRef.getCurrentRoute();
  const currentParams: Record<string, unknown> = { ...currentRoute?.params };
  return (
    currentRoute?.name === name &&
    Object.entries(params ?? {}).every(([key, value]) => currentParams[key] === value)
  );
}

/** Pushes `route` unless it is open, so that going back returns to whatever the user was doing. */
export function openRoute(route: RootRoute): void {
  if (!isRouteOpen(route)) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
