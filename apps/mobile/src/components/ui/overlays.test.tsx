import { screen } from '@testing-library/react-native';

import { Button } from './Button';
import { useConfirmation } from './Confirmation';
import { Picker } from './Picker';
import { useToast } from './Toast';
import { renderWithProviders } from '../../testing/renderWithProviders';

const getButton = (name: string) => screen.getByRole('button', { name });

function DeleteButton({ onSettle }: { onSettle: (isConfirmed: boolean) => void }) {
  const requestConfirmation = useConfirmation();
  const openDialog = () =>
    requestConfirmation({ title: 'Delete it?', confirmLabel: 'Yes, delete' });
  return <Button label="Delete" onPress={() => openDialog().then(onSettle)} />;
}

function RemoveButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  const action = { label: 'Undo', onPress: onUndo };
  return <Button label="Remove" onPress={() => showToast({ message: 'Removed', action })} />;
}

it.each([
  ['Yes, delete', true],
  ['Cancel', false],
])('resolves a confirmation closed with %j to %s', async (buttonName, expected) => {
  const onSettle = jest.fn();
  const { user } = await renderWithProviders(<DeleteButton onSettle={onSettle} />);

  await user.press(getButton('Delete'));
  await user.press(getButton(buttonName));

  expect(onSettle).toHaveBeenCalledWith(expected);
});

it("runs a toast's action and dismisses the toast", async () => {
  const onUndo = jest.fn();
  const { user } = await renderWithProviders(<RemoveButton onUndo={onUndo} />);

  await user.press(getButton('Remove'));
  await user.press(getButton('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});

describe('Picker', () => {
  async function searchPicker(text: string) {
    const onChange = jest.fn();
    const options = [{ value: 'D-MAX', label: 'D-MAX' }];
    const { user } = await renderWithProviders(
      <Picker allowCustom label="Model" options={options} value="" onChange={onChange} />,
    );
    await user.press(getButton('Model'));
    await user.paste(screen.getByLabelText('Search or type your own'), text);
    return { user, onChange };
  }

  it('finds an option whatever its case and separators', async () => {
    const { user, onChange } = await searchPicker('dmax');

    await user.press(screen.getByRole('radio', { name: 'D-MAX' }));

    expect(onChange).toHaveBeenCalledWith('D-MAX');
  });

  it('accepts text that is not an option', async () => {
    const { user, onChange } = await searchPicker(' Rodeo ');

    await user.press(getButton('Use “Rodeo”'));

    expect(onChange).toHaveBeenCalledWith('Rodeo');
  });
});
