import { screen, waitFor } from '@testing-library/react-native';

import { DealerLogoPicker } from './DealerLogoPicker';
import { createDealerProfile } from '../../testing/accounts';
import {
  createPickedFiles,
  getUploadUrlRequests,
  mockUploadApi,
} from '../../testing/mediaFixtures';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const LOGO_URL = 'https://media.haulyard.test/logo/card.webp';

async function renderPicker(logoUrl: string | null) {
  const { user, services } = await renderWithProviders(
    <DealerLogoPicker businessName="Central West Trucks" logoUrl={logoUrl} />,
    { signedInAs: createDealerProfile() },
  );
  services.mediaPicker.pick.mockResolvedValue({ status: 'picked', files: createPickedFiles(1) });
  return (name: string) => user.press(screen.getByRole('button', { name }));
}

it('uploads the chosen image as a logo without a listing', async () => {
  mockUploadApi();
  const press = await renderPicker(null);

  await press('Add a logo');

  await waitFor(() =>
    expect(getUploadUrlRequests()).toMatchObject([
      { type: 'logo', listing_id: null, content_type: 'image/png' },
    ]),
  );
});

it('removes the logo after confirmation', async () => {
  mockApi.onDelete('/me/dealer/logo').reply(204);
  const press = await renderPicker(LOGO_URL);

  await press('Remove logo');
  await press('Remove it');

  await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
});

it('dismisses a rejected replacement and keeps the current logo', async () => {
  const message = 'This file is damaged or incomplete.';
  mockUploadApi({ upload_state: 'failed', failure_code: 'damaged_file', failure_message: message });
  const press = await renderPicker(LOGO_URL);
  await press('Change logo');
  await screen.findByText(message);

  await press('Remove logo');

  expect(screen.queryByText(message)).not.toBeOnTheScreen();
  expect(mockApi.history.delete).toEqual([]);
});
