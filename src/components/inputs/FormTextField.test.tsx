import { fireEvent, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { AccessibilityInfo } from 'react-native';
import { object, string } from 'yup';

import { renderWithProviders } from '@test/render';

import { FormTextField } from './FormTextField';

const ERROR_MESSAGE = 'Use at least 3 characters';

async function renderFieldWithText(text: string): Promise<void> {
  await renderWithProviders(
    <Formik
      initialValues={{ title: '' }}
      validationSchema={object({ title: string().min(3, ERROR_MESSAGE) })}
      onSubmit={jest.fn()}
    >
      <FormTextField name="title" label="Title" maxLength={80} showsCounter />
    </Formik>,
  );
  await fireEvent.changeText(screen.getByLabelText('Title'), text);
}

test('the counter follows the text', async () => {
  await renderFieldWithText('Lamp');

  expect(screen.getByText('4 / 80')).toBeOnTheScreen();
});

test('an error stays hidden while the user is still typing', async () => {
  await renderFieldWithText('L');

  expect(screen.queryByText(ERROR_MESSAGE)).not.toBeOnTheScreen();
});

test('an error is announced when the field loses focus', async () => {
  await renderFieldWithText('L');

  await fireEvent(screen.getByLabelText('Title'), 'blur');

  await screen.findByRole('alert', { name: ERROR_MESSAGE });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(ERROR_MESSAGE);
});
