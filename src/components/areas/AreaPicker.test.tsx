import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestAdapters } from '@test/createTestAdapters';
import { renderWithProviders } from '@test/render';

import { AreaPicker } from './AreaPicker';

const onChange = jest.fn();

async function searchFor(query: string): Promise<void> {
  await renderWithProviders(<AreaPicker value={null} onChange={onChange} />);
  await fireEvent.changeText(screen.getByLabelText('City or district'), query);
}

test('yields the typed district with its coordinates', async () => {
  await searchFor('kadikoy');

  await userEvent.press(screen.getByRole('radio', { name: 'Kadıköy, İstanbul' }));

  expect(onChange).toHaveBeenCalledWith({
    lat: expect.closeTo(41, 1),
    lng: expect.closeTo(29.05, 1),
    areaName: 'Kadıköy',
  });
});

test('tells apart districts of one name by their province', async () => {
  await searchFor('edremit');

  expect(screen.getByRole('radio', { name: 'Edremit, Van' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Edremit, Balıkesir' })).toBeOnTheScreen();
});

test('names the country of a city abroad', async () => {
  await searchFor('london');

  expect(screen.getByRole('radio', { name: 'London, Ontario · CA' })).toBeOnTheScreen();
});

test('says when no place matches', async () => {
  await searchFor('zzzz');

  expect(screen.getByText(/No place by that name/)).toBeOnTheScreen();
});

test('names a point on the map after its district', async () => {
  await renderWithProviders(<AreaPicker value={null} onChange={onChange} />);
  await userEvent.press(screen.getByRole('radio', { name: 'Pick on map' }));

  await fireEvent(screen.getByTestId('map'), 'press', { lat: 40.99, lng: 29.03 });

  expect(onChange).toHaveBeenCalledWith(
    expect.objectContaining({ lat: 40.99, areaName: 'Kadıköy' }),
  );
});

test('offers no map when the build has none', async () => {
  const adapters = createTestAdapters({ MapView: null });

  await renderWithProviders(<AreaPicker value={null} onChange={onChange} />, { adapters });

  expect(screen.queryByRole('radio', { name: 'Pick on map' })).not.toBeOnTheScreen();
});
