import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';
import { Select } from './Select';
import { SwitchRow } from './SwitchRow';
import { renderWithProviders } from '../../testing/renderWithProviders';

it('announces an error banner', async () => {
  await renderWithProviders(<Banner tone="error" message="We couldn’t save that." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('We couldn’t save that.');
});

it('offers a Select’s options as radio buttons', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const onChange = jest.fn();
  const { user } = await renderWithProviders(
    <Select label="Term" options={[{ value: 60, label: '60' }]} value={null} onChange={onChange} />,
  );

  await user.press(await screen.findByRole('button', { name: 'Term' }));
  await user.press(screen.getByRole('radio', { name: '60' }));

  expect(onChange).toHaveBeenCalledWith(60);
});

it('names a switch through the prop that the native control reads', async () => {
  await renderWithProviders(<SwitchRow label="Weekly digest" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Weekly digest');
});
