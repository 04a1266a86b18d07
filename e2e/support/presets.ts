import type { Page } from '@playwright/test';

type PresetName = 'idToken' | 'pushPermission' | 'launchPushData';

/** Sets the state in which a browser stand-in starts. Call it from `beforeLoad`. */
export function setPreset(page: Page, name: PresetName, value: string): Promise<unknown> {
  return page.addInitScript((preset) => sessionStorage.setItem(preset.key, preset.value), {
    key: `komshu.dev.${name}`,
    value,
  });
}
