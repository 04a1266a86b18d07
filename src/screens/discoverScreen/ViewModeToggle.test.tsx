import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '@test/interactions';
import { renderWithProviders } from '@test/render';

import { ViewModeToggle } from './ViewModeToggle';

const onChange = jest.fn();

async function renderOnSmallPhone(areaName: string): Promise<void> {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } });
  await renderWithProviders(
    <ViewModeToggle value="list" onChange={onChange} areaName={areaName} />,
  );
}

test('shows both modes beside a short area name', async () => {
  await renderOnSmallPhone('Kadıköy');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('is a single button for the other mode beside a long area name', async () => {
  await renderOnSmallPhone('Mustafakemalpaşa');

  await pressButton('Show the map');

  expect(onChange).toHaveBeenCalledWith('map');
});
