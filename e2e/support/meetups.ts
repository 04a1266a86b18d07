import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';
import type { MeetupPublic } from '@/services/apis/schema.generated';

import type { TestUser } from './api';

export function proposeMeetup(
  proposer: TestUser,
  offer: { id: string },
  { scheduledAt, placeName }: { scheduledAt: Date; placeName: string },
): Promise<MeetupPublic> {
  return proposer.request('PUT', `/offers/${offer.id}/meetup`, { scheduledAt, placeName });
}

/** Sets the date (`2027-01-16`) or the time (`11:30`) on the Propose a meetup screen. */
export async function pickMeetupTime(
  page: Page,
  t: Translate,
  mode: 'date' | 'time',
  value: string,
): Promise<void> {
  await page.getByRole('button', { name: `${t(`meetups.form.${mode}`)}:` }).click();
  await page.getByRole('dialog').locator('input').fill(value);
  await page.getByRole('button', { name: t('common.done') }).click();
}
