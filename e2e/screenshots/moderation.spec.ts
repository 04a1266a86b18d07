import type { Page } from '@playwright/test';

import type { QueueListing } from '@/services/apis/schema.generated';
import {
  buildModerationAction,
  buildQueueContent,
  buildQueueReport,
  buildQueueUser,
  buildReportGroup,
} from '@test/fixtures/moderation';

import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests, stubResponse } from '../support/network';

const LONGEST_NAME = 'Abdurrahman Muzaffer Karaosmanoğlu Çelik';
const LONGEST_TITLE =
  'Hand-stitched full-grain leather boxing gloves, 12 oz, with wraps and a mesh bag';
const LONGEST_TEXT = 'Used for one term of classes, always with hand wraps. '
  .repeat(19)
  .slice(0, 1000);
const EMPTY_PAGE = { items: [], hasMore: false };

const LIST_SCREENS = [
  {
    name: 'admin-queue',
    route: 'AdminQueue',
    path: '/admin/reports',
    emptyTitleKey: 'admin.empty.reports.title',
  },
  {
    name: 'moderation-history',
    route: 'ModerationHistory',
    path: '/admin/history',
    emptyTitleKey: 'admin.history.emptyTitle',
  },
] as const;

async function captureSheet(page: Page, buttonName: string, name: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, name);
}

test('report', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'Report', { targetType: 'user', targetId: (await api.createUser()).id });
  const sendButton = page.getByRole('button', { name: t('reports.submit') });
  await expect(sendButton).toBeVisible();
  await capture(page, 'report-empty');

  await sendButton.click();
  await expect(page.getByText(t('reports.reasonRequired'))).toBeVisible();
  await capture(page, 'report-missing-reason');

  await page.getByRole('radio', { name: t('reports.reasons.scam') }).click();
  await page.getByLabel(t('reports.noteLabel')).fill(LONGEST_TEXT.slice(0, 500));
  await capture(page, 'report-longest');

  await goOffline(page);
  await sendButton.click();
  await capture(page, 'report-offline');
});

test('admin queue', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('moderator'));
  const closeButton = page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .last();
  await openTab(page, 'MyProfile');
  await expect(page.getByText(t('admin.title'))).toBeVisible();
  await capture(page, 'admin-queue-entry');

  await page.getByText(t('admin.title')).click();
  await expect(
    page.getByRole('button', { name: t('admin.actions.dismiss') }).first(),
  ).toBeVisible();
  await capture(page, 'admin-queue-reports');
  await captureSheet(page, t('admin.actions.ban'), 'admin-queue-ban');
  await closeButton.click();

  await page.getByRole('radio', { name: t('admin.tabs.flagged') }).click();
  await expect(page.getByText(t('admin.flagCauses.appealed'))).toBeVisible();
  await capture(page, 'admin-queue-flagged');
  await captureSheet(page, t('admin.actions.remove'), 'admin-queue-remove');
  await closeButton.click();

  await page.getByRole('radio', { name: t('admin.tabs.rejected') }).click();
  await expect(page.getByText(t('admin.card.automaticRejection')).first()).toBeVisible();
  await capture(page, 'admin-queue-rejected');

  await goOffline(page);
  await expect(page.getByText(t('common.offlineBanner')).last()).toBeVisible();
  await capture(page, 'admin-queue-offline');
});

test('moderation history', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('moderator'));
  await navigateTo(page, 'ModerationHistory');
  await expect(page.getByText(t('admin.history.removals.listing')).first()).toBeVisible();
  await capture(page, 'moderation-history-filled');

  await captureSheet(page, t('admin.history.liftBan'), 'moderation-history-lift-ban');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await goOffline(page);
  await expect(page.getByText(t('common.offlineBanner')).last()).toBeVisible();
  await capture(page, 'moderation-history-offline');
});

test('longest text', async ({ api, openApp, t }) => {
  const moderator = await api.signIn('moderator');
  const { items } = await moderator.request<{ items: QueueListing[] }>(
    'GET',
    '/admin/flagged-listings',
  );
  const photos = items.flatMap((item) => item.content.photos);
  const targetUser = buildQueueUser({
    displayName: LONGEST_NAME,
    removalCount: 12,
    isBanned: true,
  });
  const group = buildReportGroup({
    targetUser,
    reportCount: 25,
    reports: [
      buildQueueReport({ reporter: targetUser }),
      buildQueueReport({ id: 'report-2', reason: 'prohibited' }),
    ],
    snapshots: [
      buildQueueContent({
        title: LONGEST_TITLE,
        text: LONGEST_TEXT,
        photos: [...photos, ...photos, ...photos].slice(0, 6),
      }),
      buildQueueContent({ photos: photos.slice(0, 1) }),
    ],
  });
  const action = buildModerationAction({
    targetUser,
    moderator: targetUser,
    listingTitle: LONGEST_TITLE,
  });
  const page = await openApp(moderator);
  await stubResponse(page, '/admin/reports', { items: [group], hasMore: false });
  await stubResponse(page, '/admin/history', { items: [action], hasMore: false });

  await navigateTo(page, 'AdminQueue');
  await expect(page.getByText(LONGEST_TITLE)).toBeVisible();
  await capture(page, 'admin-queue-longest');
  await page.getByRole('button', { name: t('admin.actions.dismiss') }).scrollIntoViewIfNeeded();
  await capture(page, 'admin-queue-longest-end');

  await navigateTo(page, 'ModerationHistory');
  await expect(page.getByText(t('admin.history.removals.listing')).first()).toBeVisible();
  await capture(page, 'moderation-history-longest');
});

for (const { name, route, path, emptyTitleKey } of LIST_SCREENS) {
  test(`${name} while loading`, async ({ api, openApp }) => {
    const page = await openApp(await api.signIn('moderator'));
    await stallRequests(page, path);
    await navigateTo(page, route);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(page, `${name}-loading`);
  });

  test(`${name} without items`, async ({ api, openApp, t }) => {
    const page = await openApp(await api.signIn('moderator'));
    await failRequests(page, path);
    await stubResponse(page, '/admin/counts', { reportCount: 0, flaggedCount: 0 });
    await navigateTo(page, route);
    const retryButton = page.getByRole('button', { name: t('common.retry') });
    await expect(retryButton).toBeVisible();
    await capture(page, `${name}-error`);

    await stubResponse(page, path, EMPTY_PAGE);
    await retryButton.click();
    await expect(page.getByText(t(emptyTitleKey))).toBeVisible();
    await capture(page, `${name}-empty`);
  });
}
