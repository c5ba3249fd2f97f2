import { screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { Select } from './Select';
import { renderWithProviders } from '../../testing/renderWithProviders';

const OPTIONS = [{ value: 2020, label: '2020' }];

it.each([
  [0.2, 'auto'],
  [0.8, 'top'],
])('opens a control at %d of the window’s height in position %s', async (fraction, expected) => {
  jest
    .mocked((View as unknown as { prototype: View }).prototype.measureInWindow)
    .mockImplementation((callback) =>
      callback(0, fraction * Dimensions.get('window').height, 390, 52),
    );
  const { user } = await renderWithProviders(
    <Select label="Year" options={OPTIONS} value={null} onChange={jest.fn()} />,
  );

  await user.press(screen.getByLabelText('Year'));

  expect(screen.UNSAFE_getByType(Dropdown).props.dropdownPosition).toBe(expected);
});
