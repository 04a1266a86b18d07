import { act, screen, userEvent } from '@testing-library/react-native';

import { renderHookWithProviders } from '@test/render';

import { useConfirm } from './useConfirm';

/** Requests one dialog per title, and returns their pending answers. */
async function requestDialogs(...titles: string[]): Promise<Promise<boolean>[]> {
  const { result } = await renderHookWithProviders(useConfirm);
  return act(() =>
    titles.map((title) => result.current({ title, message: 'For good.', confirmLabel: 'Delete' })),
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('the button "%s" resolves to %s', async (name, expectedAnswer) => {
  const [answer] = await requestDialogs('Delete the lamp?');

  await userEvent.press(screen.getByRole('button', { name }));

  await expect(answer).resolves.toBe(expectedAnswer);
});

test('a second dialog is shown after the first is answered', async () => {
  await requestDialogs('Delete the lamp?', 'Delete the chair?');

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Delete the chair?');
});
