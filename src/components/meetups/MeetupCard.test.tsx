import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import type { MeetupPublic, OfferPublic } from '@/services/apis/schema.generated';
import { queryClient } from '@/services/queries/queryClient';
import { apiMock, buildErrorResponse, getRequestBodies } from '@test/apiMock';
import { buildMeetup } from '@test/fixtures/matching';
import { buildOffer } from '@test/fixtures/offers';
import { PROFILE_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { MeetupCard } from './MeetupCard';

const MEETUP_PATH = '/offers/offer-1/meetup';
const CONFIRM_PATH = `${MEETUP_PATH}/confirm`;
const FORM_ROUTE = { name: 'ProposeMeetup', params: { offerId: 'offer-1' } };

async function renderCard(
  meetup: MeetupPublic | null,
  offerOverrides?: Partial<OfferPublic>,
): Promise<void> {
  apiMock
    .onGet('/offers/offer-1')
    .reply(200, buildOffer({ status: 'accepted', ...offerOverrides }));
  apiMock.onGet(MEETUP_PATH).reply(200, meetup);
  await renderWithProviders(<MeetupCard offerId="offer-1" />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('invites to propose the first meetup', async () => {
  await renderCard(null);

  await pressButton('Propose a meetup');

  expect(getCurrentRoute()).toEqual(FORM_ROUTE);
});

test('hides the invitation once one side has confirmed the handover', async () => {
  await renderCard(null, { completedByFrom: true });

  expect(screen.queryByText('When and where?')).not.toBeOnTheScreen();
});

test("shows the time in the device's time zone", async () => {
  await renderCard(buildMeetup());

  expect(await screen.findByText(/11:30/)).toBeOnTheScreen();
});

test('confirms the version that it shows', async () => {
  apiMock.onPost(CONFIRM_PATH).reply(200, buildMeetup({ status: 'confirmed', version: 3 }));
  await renderCard(buildMeetup({ version: 3 }));

  await pressButton('Confirm');

  await screen.findByText('Confirmed');
  expect(getRequestBodies('post', CONFIRM_PATH)).toEqual([{ version: 3 }]);
});

test('shows the new proposal when the confirmed one was replaced', async () => {
  apiMock.onPost(CONFIRM_PATH).reply(409, buildErrorResponse('MEETUP_CHANGED'));
  await renderCard(buildMeetup());
  apiMock.onGet(MEETUP_PATH).reply(200, buildMeetup({ placeName: 'Moda Park', version: 2 }));

  await pressButton('Confirm');

  expect(await screen.findByText('Moda Park')).toBeOnTheScreen();
});

test('lets the other side propose another meetup', async () => {
  await renderCard(buildMeetup());

  await pressButton('Propose another');

  expect(getCurrentRoute()).toEqual(FORM_ROUTE);
});

test('has no Confirm for the proposer', async () => {
  await renderCard(buildMeetup({ proposerId: PROFILE_ID }));

  await screen.findByText('Waiting for Elif');
  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});

test('has no Confirm once the proposed time has passed', async () => {
  await renderCard(buildMeetup({ scheduledAt: subHours(Date.now(), 1).toISOString() }));

  await screen.findByText('Not confirmed in time');
  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});

test('lets a confirmed meetup be changed', async () => {
  await renderCard(buildMeetup({ status: 'confirmed' }));

  await pressButton('Change meetup');

  expect(getCurrentRoute()).toEqual(FORM_ROUTE);
});

test('is read-only after the swap is completed', async () => {
  await renderCard(buildMeetup({ status: 'confirmed' }), { status: 'completed' });

  await screen.findByText('Confirmed');
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('hides the meetup of a canceled offer', async () => {
  await renderCard(buildMeetup({ status: 'confirmed' }), { status: 'cancelled' });

  expect(screen.queryByText('Kadıköy ferry pier')).not.toBeOnTheScreen();
});

test('offers Retry when the meetup fails to load', async () => {
  apiMock.onGet('/offers/offer-1').reply(200, buildOffer({ status: 'accepted' }));
  apiMock.onGet(MEETUP_PATH).timeout();

  await renderWithProviders(<MeetupCard offerId="offer-1" />);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
