import type { Page } from '@playwright/test';

import type { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList, RouteName, TabParamList } from '@/navigation/types';

/** The dev entry exposes the ref. */
type PreviewWindow = Window & { navigationRef?: typeof navigationRef };

/** Opens a screen of the signed-in stack without tapping through the app. */
export async function navigateTo<Name extends RouteName>(
  page: Page,
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await page.waitForFunction((routeName) => {
    const ref = (window as PreviewWindow).navigationRef;
    return ref?.isReady() && ref.getRootState()?.routeNames.includes(routeName);
  }, name as string);

  await page.evaluate(
    (payload) => (window as PreviewWindow).navigationRef?.dispatch({ type: 'NAVIGATE', payload }),
    { name: name as string, params: params as object | undefined, pop: name === 'Tabs' },
  );
}

export function openTab(page: Page, name: keyof TabParamList): Promise<void> {
  return navigateTo(page, 'Tabs', { screen: name });
}
