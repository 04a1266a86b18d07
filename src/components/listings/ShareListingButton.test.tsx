import { screen } from '@testing-library/react-native';

import { buildListing } from '@test/fixtures/listings';
import { pressButton } from '@test/interactions';
import { renderWithProviders } from '@test/render';

import { ShareListingButton } from './ShareListingButton';

test("shares the link of the listing's public page", async () => {
  const { adapters } = await renderWithProviders(<ShareListingButton listing={buildListing()} />);

  await pressButton('Share listing');

  expect(adapters.share.shareLink).toHaveBeenCalledWith({
    url: 'https://api.example.com/share/listing-chair',
    message: 'Up for a swap on Komshu: Blue reading chair',
  });
});

test('reports a share sheet that cannot open', async () => {
  const { adapters } = await renderWithProviders(<ShareListingButton listing={buildListing()} />);
  jest.mocked(adapters.share.shareLink).mockRejectedValue(new Error('No activity'));

  await pressButton('Share listing');

  expect(await screen.findByText(/couldn't open sharing/)).toBeOnTheScreen();
});

test('is absent for a listing that is not active', async () => {
  await renderWithProviders(<ShareListingButton listing={buildListing({ status: 'paused' })} />);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
