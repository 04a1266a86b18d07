import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { translate, type Translate } from '@/i18n/translate';
import type { Coordinates } from '@/services/device';

import { TestApi, type TestUser } from './api';
import { startDevServer } from './devServer';
import { SERVER_START_TIMEOUT_MS } from './serverProcess';

export type ServerOptions = { isSeeded: boolean };

export type DeviceOptions = {
  /** The system text size, where 1.3 is 130%. */
  fontScale: number;
};

type PreviewSettings = DeviceOptions & { apiUrl: string; token?: string };

type OpenAppOptions = {
  /** A deep link's path, such as `/listings/<id>`. */
  path?: string;
  /** Runs before the app loads, to install routes or init scripts. */
  beforeLoad?: (page: Page) => Promise<unknown>;
};

type TestFixtures = DeviceOptions & {
  api: TestApi;
  /** Opens the app in a new browser context, like a new phone: signed in as `user`, or on Welcome. */
  openApp: (user?: TestUser | null, options?: OpenAppOptions) => Promise<Page>;
  /** Translates into the project's language, for locators. */
  t: Translate;
};

const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

let homeCount = 0;

/** Returns a point at sea, over 100 km from all earlier ones, so that tests share no listings. */
function allocateHome(): Coordinates {
  homeCount += 1;
  return { lat: 20 + (homeCount % 20), lng: -60 + 2 * Math.floor(homeCount / 20) };
}

/** Fills the session storage that the dev entry reads, once, so that a reload keeps a sign-out. */
function initializeSessionStorage({ apiUrl, fontScale, token }: PreviewSettings): void {
  if (sessionStorage.getItem('komshu.dev.apiUrl')) return;
  sessionStorage.setItem('komshu.dev.apiUrl', apiUrl);
  if (fontScale !== 1) sessionStorage.setItem('komshu.dev.fontScale', String(fontScale));
  if (token) sessionStorage.setItem('komshu.sessionToken', token);
}

export const test = baseTest.extend<TestFixtures, ServerOptions & { apiUrl: string }>({
  isSeeded: [false, { scope: 'worker', option: true }],
  fontScale: [1, { option: true }],

  apiUrl: [
    async ({ isSeeded }, use) => {
      const server = await startDevServer({ isSeeded });
      await use(server.apiUrl);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  api: async ({ apiUrl }, use) => {
    const api = new TestApi(apiUrl, allocateHome());
    await use(api);
    await api.request('DELETE', '/dev/model');
  },

  openApp: async ({ browser, apiUrl, fontScale }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (user, { path = '/', beforeLoad } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      // A running preview would otherwise hot-reload the page when a file is saved.
      await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
      await context.addInitScript(initializeSessionStorage, {
        apiUrl,
        fontScale,
        token: user?.token,
      });

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  t: async ({ locale }, use) => {
    await use((key, params) => translate(locale?.startsWith('tr') ? 'tr' : 'en', key, params));
  },
});

export { expect };
