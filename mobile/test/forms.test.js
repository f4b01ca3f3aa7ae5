import { act, fireEvent, screen } from '@testing-library/react-native';
import { object } from 'yup';

import { FormScreen, SubmitButton, TextField, useSubmitForm } from '../src/components';
import { networkChanged } from '../src/store/connectionSlice';
import { countRule, emailRule } from '../src/utils/rules';
import { renderScreen } from './support/renderScreen';

const schema = object({ email: emailRule(), seats: countRule() });

const openForm = (onSubmit) =>
  renderScreen(function GuestForm() {
    const form = useSubmitForm({ schema, defaultValues: { email: '', seats: '' }, onSubmit });
    return (
      <FormScreen title="Guest">
        <TextField form={form} name="email" label="Email" kind="email" />
        <TextField form={form} name="seats" label="Seats" kind="count" />
        <SubmitButton form={form} label="Save" />
      </FormScreen>
    );
  });

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const saveButton = () => screen.getByRole('button', { name: 'Save' });
const save = () => act(async () => fireEvent.press(saveButton()));

test('a form sends cleaned values, once for a double tap', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await openForm(onSubmit);
  await type('Email', ' Ana@Example.com ');
  await type('Seats', '1,500');
  await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton())));
  expect(onSubmit.mock.calls.map(([values]) => values)).toEqual([
    { email: 'ana@example.com', seats: 1500 },
  ]);
});

test('bad input is explained at its field and nothing is sent', async () => {
  const onSubmit = jest.fn();
  await openForm(onSubmit);
  await type('Seats', '1.5');
  await save();
  expect(screen.getByText('Enter an email address')).toBeVisible();
  expect(screen.getByText('Enter a whole number')).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each([
  [{ message: 'Check the form', fields: { email: 'Already invited' } }, 'Already invited'],
  [{ message: 'Check the form', fields: { unknown: 'Not on screen' } }, 'Check the form'],
  [{ message: 'Not enough capacity' }, 'Not enough capacity'],
])('a refusal is shown and what was typed stays: %j', async (refusal, shown) => {
  await openForm(() => Promise.reject(refusal));
  await type('Email', 'ana@example.com');
  await save();
  expect(screen.getByText(shown)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('offline, a form is disabled and says why', async () => {
  const { store } = await openForm(jest.fn());
  await act(async () => store.dispatch(networkChanged(false)));
  expect(saveButton()).toBeDisabled();
  expect(screen.getByText(/You are offline/)).toBeVisible();
});

test('a refusal goes once the person edits what it was about', async () => {
  await openForm(() => Promise.reject({ message: 'No', fields: { email: 'Taken', other: 'Odd' } }));
  await type('Email', 'ana@example.com');
  await save();
  await type('Seats', '2');
  expect(screen.queryByText('No')).toBeNull();
  expect(screen.getByText('Taken')).toBeVisible();
  await type('Email', 'ben@example.com');
  expect(screen.queryByText('Taken')).toBeNull();
});
