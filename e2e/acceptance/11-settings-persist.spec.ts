import { expect, test } from '../support/fixtures';

const DARK_TEXT_COLOR = 'rgb(238, 245, 236)';

test('11. Turkish and the dark theme persist across a restart', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();

  await page.reload();

  await page.getByRole('tab', { name: 'Profil', exact: true }).click();
  await page.getByRole('button', { name: 'Ayarlar' }).click();
  await expect(page.getByRole('radio', { name: 'Türkçe' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Koyu' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toHaveCSS('color', DARK_TEXT_COLOR);
});
