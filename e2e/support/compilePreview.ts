import { request, type FullConfig } from '@playwright/test';

const COMPILE_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function compilePreview(config: FullConfig): Promise<void> {
  const preview = await request.newContext({
    baseURL: config.projects[0]?.use.baseURL,
    timeout: COMPILE_TIMEOUT_MS,
  });
  const html = await (await preview.get('/')).text();
  const bundlePath = html.match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1];
  if (!bundlePath) throw new Error(`The preview's page has no bundle script: ${html}`);

  const response = await preview.get(bundlePath);
  if (!response.ok()) {
    throw new Error(`Metro could not build the preview: ${(await response.text()).slice(0, 1500)}`);
  }
  await preview.dispose();
}
