import { screen } from '@testing-library/react-native';

import { selectRadio } from '@test/interactions';
import { renderWithProviders } from '@test/render';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
];

async function renderControl({ isCompact = false } = {}): Promise<jest.Mock> {
  const onChange = jest.fn();
  await renderWithProviders(
    <SegmentedControl
      accessibilityLabel="View"
      options={OPTIONS}
      value="list"
      onChange={onChange}
      isCompact={isCompact}
    />,
  );
  return onChange;
}

test('reports the value of another segment', async () => {
  const onChange = await renderControl();

  await selectRadio('Map');

  expect(onChange).toHaveBeenCalledWith('map');
});

test('a compact segment does not grow, which would take the whole header on a phone', async () => {
  await renderControl({ isCompact: true });

  expect(screen.getByRole('radio', { name: 'Map' }).props.className).not.toMatch(/grow|flex-1/);
});

test('the label of a filling segment wraps instead of ending in an ellipsis', async () => {
  await renderControl();

  expect(screen.getByText('Map').props.numberOfLines).toBeUndefined();
});
