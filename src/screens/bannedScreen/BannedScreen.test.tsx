import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/store/sessionStore';
import { pressButton } from '@test/interactions';
import { renderScreen, TEST_SESSION_TOKEN } from '@test/render';

import { BannedScreen } from './BannedScreen';

async function renderBanned({ token }: { token: string | null }): Promise<void> {
  useSessionStore.setState({ token, ban: { reason: 'scam' } });
  await renderScreen('Banned', BannedScreen, { profile: null });
}

test('shows the reason', async () => {
  await renderBanned({ token: TEST_SESSION_TOKEN });

  expect(screen.getByText('Reason: Scam')).toBeOnTheScreen();
});

test('shows the contact address', async () => {
  await renderBanned({ token: TEST_SESSION_TOKEN });

  expect(screen.getByText('support@example.com')).toBeOnTheScreen();
});

test.each(['Download my data', 'Delete account', 'Sign out'])(
  'offers "%s" while signed in',
  async (name) => {
    await renderBanned({ token: TEST_SESSION_TOKEN });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test('offers no account actions after a refused sign-in', async () => {
  await renderBanned({ token: null });

  expect(screen.queryByRole('button', { name: /Download|Delete/ })).not.toBeOnTheScreen();
});

test('returns to the sign-in', async () => {
  await renderBanned({ token: null });

  await pressButton('Back to sign-in');

  expect(useSessionStore.getState().ban).toBeNull();
});
