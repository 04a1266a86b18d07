import type { Page, Route } from '@playwright/test';

import type { ErrorCode } from '@/services/apis/schema.generated';

/** An exact path such as `/listings`, or a pattern for the path. The query string is ignored. */
type PathPattern = string | RegExp;

/** Removes the interception. */
type Restore = () => Promise<void>;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function interceptRequests(
  page: Page,
  pathPattern: PathPattern,
  handleRoute: (route: Route) => Promise<void> | void,
): Promise<Restore> {
  const matchesUrl = ({ pathname }: URL): boolean =>
    typeof pathPattern === 'string' ? pathname === pathPattern : pathPattern.test(pathname);

  await page.route(matchesUrl, (route) =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback(),
  );
  return () => page.unroute(matchesUrl);
}

/** Keeps matching API requests pending, for a loading state. */
export function stallRequests(page: Page, pathPattern: PathPattern): Promise<Restore> {
  return interceptRequests(page, pathPattern, () => {});
}

export function stubResponse(
  page: Page,
  pathPattern: PathPattern,
  json: unknown,
  status = 200,
): Promise<Restore> {
  return interceptRequests(page, pathPattern, (route) =>
    route.fulfill({ status, json, headers: CORS_HEADERS }),
  );
}

export function failRequests(
  page: Page,
  pathPattern: PathPattern,
  code: ErrorCode = 'INTERNAL_ERROR',
  status = 500,
): Promise<Restore> {
  return stubResponse(page, pathPattern, { code, message: 'Forced by a test' }, status);
}

/**
 * Turns on airplane mode. The bundle, fonts and images still load, as they would from the phone's
 * storage, so `page.reload()` restarts the app offline.
 */
export async function goOffline(page: Page): Promise<Restore> {
  async function serveStoredResource(route: Route): Promise<void> {
    if (route.request().resourceType() === 'xhr') return route.abort('internetdisconnected');
    await route.fulfill({ response: await route.fetch() });
  }

  await page.context().route('**', serveStoredResource);
  await page.context().setOffline(true);
  return async () => {
    await page.context().unroute('**', serveStoredResource);
    await page.context().setOffline(false);
  };
}

/**
 * Turns on airplane mode for everything at `apiUrl`, photos included. Unlike `goOffline` it installs
 * no route, which would disable the HTTP cache, so a photo appears only if it is cached.
 */
export async function disconnectApi(page: Page, apiUrl: string): Promise<void> {
  const conditions = { offline: true, latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditionsByRule', {
    matchedNetworkConditions: [{ urlPattern: `${apiUrl}/*`, ...conditions }],
  });
  await session.send('Network.overrideNetworkState', conditions);
}
