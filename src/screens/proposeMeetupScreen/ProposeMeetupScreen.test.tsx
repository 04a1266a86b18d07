import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';

import type { MeetupPublic } from '@/services/apis/schema.generated';
import { apiMock, getRequestBodies, replyNever } from '@test/apiMock';
import { buildMeetup } from '@test/fixtures/matching';
import { buildOffer } from '@test/fixtures/offers';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ProposeMeetupScreen } from './ProposeMeetupScreen';

const MEETUP_PATH = '/offers/offer-1/meetup';

async function renderProposeMeetup(): Promise<void> {
  apiMock.onGet('/offers/offer-1').reply(200, buildOffer({ status: 'accepted' }));
  await renderScreen('ProposeMeetup', ProposeMeetupScreen, { params: { offerId: 'offer-1' } });
}

async function renderForm(meetup: MeetupPublic | null = null): Promise<void> {
  apiMock.onGet(MEETUP_PATH).reply(200, meetup);
  await renderProposeMeetup();
  await screen.findByLabelText('Place');
}

async function enterPlace(placeName: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Place'), placeName);
}

async function pickTime(time: Date): Promise<void> {
  await pressButton(/^Time:/);
  await fireEvent(screen.getByTestId('time-picker'), 'confirm', time);
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet(MEETUP_PATH).reply(replyNever);

  await renderProposeMeetup();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet(MEETUP_PATH).timeout();

  await renderProposeMeetup();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when offline', async () => {
  onlineManager.setOnline(false);

  await renderProposeMeetup();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('sends the place and the picked time in UTC', async () => {
  const time = addDays(new Date(), 2);
  apiMock.onPut(MEETUP_PATH).reply(200, buildMeetup());
  await renderForm();
  await enterPlace(' Moda Park ');
  await pickTime(time);

  await pressButton('Send proposal');

  await waitFor(() =>
    expect(getRequestBodies('put', MEETUP_PATH)).toEqual([
      { scheduledAt: time.toISOString(), placeName: 'Moda Park' },
    ]),
  );
});

test('goes back after sending', async () => {
  apiMock.onPut(MEETUP_PATH).reply(200, buildMeetup());
  await renderForm();
  await enterPlace('Moda Park');

  await pressButton('Send proposal');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('requires a place', async () => {
  await renderForm();

  await pressButton('Send proposal');

  expect(await screen.findByText("Say where you'd like to meet.")).toBeOnTheScreen();
});

test.each([
  ['has passed', subMinutes(new Date(), 5), 'That time has already passed.'],
  ['is too far off', addDays(new Date(), 61), 'Choose a time within the next 60 days.'],
])('refuses a time that %s', async (_, time, expectedError) => {
  await renderForm();

  await pickTime(time);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('starts from the current proposal', async () => {
  await renderForm(buildMeetup());

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Kadıköy ferry pier');
  expect(screen.getByRole('button', { name: 'Time: 11:30' })).toBeOnTheScreen();
});

test('warns that a confirmed meetup is replaced', async () => {
  await renderForm(buildMeetup({ status: 'confirmed' }));

  expect(screen.getByText(/replaces the confirmed meetup/)).toBeOnTheScreen();
});

test('keeps the input when sending fails', async () => {
  apiMock.onPut(MEETUP_PATH).networkError();
  await renderForm();
  await enterPlace('Moda Park');

  await pressButton('Send proposal');

  await screen.findByText(/couldn't reach Komshu/);
  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Moda Park');
});

test('asks before discarding the input', async () => {
  await renderForm();
  await enterPlace('Moda Park');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
