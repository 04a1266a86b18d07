import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';

/** Taps an option of the stand-in for the camera or the gallery, such as a demo photo's name. */
export async function choosePhotoOption(page: Page, name: string): Promise<void> {
  await page
    .getByRole('dialog', { name: /^(Camera|Gallery)$/ })
    .getByRole('button', { name, exact: true })
    .click();
}

/** The first three taps of a new listing: the center button, the camera and the shutter. */
export async function photographItem(page: Page, t: Translate, photoName = 'book'): Promise<void> {
  await page
    .getByRole('button', { name: t('navigation.listItem') })
    .last()
    .click();
  await page.getByRole('button', { name: t('device.photos.camera') }).click();
  await choosePhotoOption(page, photoName);
}

export async function addPhoto(page: Page, t: Translate, photoName: string): Promise<void> {
  await page.getByRole('button', { name: t('device.photos.add') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('device.photos.gallery') })
    .click();
  await choosePhotoOption(page, photoName);
}
