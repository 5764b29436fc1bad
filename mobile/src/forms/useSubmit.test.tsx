import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { Button, FormError, FormTextField } from '../components/ui';
import { renderWithProviders } from '../testing/renderWithProviders';
import { nameField } from './fields';
import { useSubmit } from './useSubmit';
import { useZodForm } from './useZodForm';

function NameForm({ onSave }: { onSave: (values: { name: string }) => unknown }) {
  const form = useZodForm(z.object({ name: nameField }), { name: '' });
  const submit = useSubmit(form, onSave);
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" />
      <FormError control={form.control} />
      <Button label="Save" onPress={submit} />
    </>
  );
}

async function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('valid input is saved in its parsed form', async () => {
  const onSave = jest.fn();
  renderWithProviders(<NameForm onSave={onSave} />);
  await submitName('  Dorm 1 ');
  expect(onSave).toHaveBeenCalledWith({ name: 'Dorm 1' });
});

test.each([
  [' ', 'Compila questo campo.'],
  ['x'.repeat(61), 'Usa al massimo 60 caratteri.'],
])("invalid input %# is explained in the user's language", async (name, expected) => {
  renderWithProviders(<NameForm onSave={jest.fn()} />, { language: 'it' });
  await submitName(name);
  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('a second tap while saving does nothing', async () => {
  const onSave = jest.fn(() => new Promise(() => {}));
  renderWithProviders(<NameForm onSave={onSave} />);
  await submitName('Dorm 1');
  await submitName('Dorm 1');
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('an API error about a field is attached to that field', async () => {
  const error = { errorCode: 'room_name_taken', details: { field: 'name' } };
  renderWithProviders(<NameForm onSave={() => Promise.reject(error)} />);
  await submitName('Dorm 1');
  expect(await screen.findByHintText('Another room already has this name.')).toHaveDisplayValue(
    'Dorm 1',
  );
});

test('a failed save shows the cause and keeps the input', async () => {
  renderWithProviders(<NameForm onSave={() => Promise.reject({ errorCode: 'network_error' })} />);
  await submitName('Dorm 1');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach the server/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dorm 1');
});
