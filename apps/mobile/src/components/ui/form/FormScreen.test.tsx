import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import * as yup from 'yup';

import { NumberField, SelectField, TextField } from './fields';
import { FormScreen } from './FormScreen';
import { useForm } from './useForm';
import { ApiError } from '../../../services/api/errors';
import { renderWithProviders } from '../../../testing/renderWithProviders';

const validationSchema = yup.object({
  name: yup.string().required('Enter your name'),
  amount: yup.number().nullable(),
});
const TERM_OPTIONS = [{ value: 12, label: '12 months' }];

function ExampleForm({ onSubmit }: { onSubmit: (values: object) => Promise<void> }) {
  const form = useForm({
    initialValues: { name: '', amount: null, term: null },
    validationSchema,
    onSubmit: (values) => onSubmit(values),
  });
  return (
    <FormScreen form={form} submitLabel="Send">
      <TextField name="name" label="Name" />
      <NumberField name="amount" label="Amount" />
      <SelectField name="term" label="Term" options={TERM_OPTIONS} />
    </FormScreen>
  );
}

async function renderForm(onSubmit = jest.fn()) {
  const { user } = await renderWithProviders(<ExampleForm onSubmit={onSubmit} />);
  const submit = () => user.press(screen.getByRole('button', { name: 'Send' }));
  return { user, submit, onSubmit };
}

it('submits the parsed values', async () => {
  const { user, submit, onSubmit } = await renderForm();

  await user.paste(screen.getByLabelText('Name'), 'Sam');
  await user.paste(screen.getByLabelText('Amount'), '450k');
  await user.press(screen.getByLabelText('Term'));
  await user.press(screen.getByText('12 months'));
  await submit();

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Sam', amount: 450_000, term: 12 });
});

it('shows a validation error and does not submit', async () => {
  const { submit, onSubmit } = await renderForm();

  await submit();

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps text that is not a number and explains it', async () => {
  const { user, submit } = await renderForm();

  await user.paste(screen.getByLabelText('Amount'), 'lots');
  await submit();

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('lots');
});

it('shows a server field error under its field', async () => {
  const error = new ApiError(400, [{ code: 'invalid', attr: 'amount', detail: 'Too high' }]);
  const { user, submit } = await renderForm(jest.fn().mockRejectedValue(error));

  await user.paste(screen.getByLabelText('Name'), 'Sam');
  await submit();

  expect(await screen.findByText('Too high')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveProp('accessibilityHint', 'Too high');
});

it('keeps the typed values when the server is unreachable', async () => {
  const { user, submit } = await renderForm(jest.fn().mockRejectedValue(new ApiError(null)));

  await user.paste(screen.getByLabelText('Name'), 'Sam');
  await submit();

  expect(await screen.findByText(/can’t reach Haulyard/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

it('focuses the first invalid field', async () => {
  const { user, submit } = await renderForm();
  await user.paste(screen.getByLabelText('Amount'), 'lots');

  await submit();

  await screen.findByText('Enter your name');
  expect(jest.mocked(TextInput.prototype.focus).mock.contexts).toMatchObject([
    { props: { 'aria-label': 'Name' } },
  ]);
});
