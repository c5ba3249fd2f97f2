import { act, screen, waitFor } from '@testing-library/react-native';

import { createProfile } from '../../testing/accounts';
import { openListing } from '../../testing/listingEditor';
import { createMedia, createPickedFiles, mockUploadApi } from '../../testing/mediaFixtures';
import { createValidationError, mockApi } from '../../testing/mockApi';
import { updateActivity } from '../media/queue/activityStore';
import { MAX_ERROR_COUNT } from '../media/queue/retries';
import { addUploads, getUploads } from '../media/queue/uploadStore';

const countPublications = () =>
  mockApi.history.post.filter(({ url }) => url?.endsWith('/publish')).length;

describe('publishing', () => {
  it('links a blocker to its field', async () => {
    const { openStep, press } = await openListing({ price: null });
    await openStep('Review');

    await press(/^Add a price, or choose POA/);

    await waitFor(() =>
      expect(screen.getByLabelText('Asking price')).toHaveProp(
        'accessibilityHint',
        'Add a price, or choose POA',
      ),
    );
  });

  it('is blocked by a pending upload', async () => {
    const media = [createMedia('done'), createMedia('pending', { upload_state: 'pending' })];
    const { openStep, press } = await openListing({ media });
    await openStep('Review');

    await press('Publish');

    expect(await screen.findByText('You can’t publish yet')).toBeOnTheScreen();
    expect(countPublications()).toBe(0);
  });

  it('does not wait for an upload that is shown as failed', async () => {
    const { listing, openStep, press } = await openListing();
    await openStep('Review');
    act(() => {
      addUploads({ listingId: listing.id, type: 'photo', order: 1 }, createPickedFiles(1));
      updateActivity(getUploads()[0]!.id, { errorCount: MAX_ERROR_COUNT });
    });
    await screen.findByText('1 upload failed and won’t be shown.');

    await press('Publish');

    await waitFor(() => expect(countPublications()).toBe(1));
  });

  it('can wait for a first photo whose upload has stalled', async () => {
    const { listing, openStep, press } = await openListing({ photo_count: 0, media: [] });
    await openStep('Review');
    act(() => {
      addUploads({ listingId: listing.id, type: 'photo', order: 0 }, createPickedFiles(1));
      updateActivity(getUploads()[0]!.id, { errorCount: MAX_ERROR_COUNT - 1, notBefore: Infinity });
    });
    await screen.findByText(/1 upload failed/);

    await press('Publish when ready');

    expect(await screen.findByText('Goes live after its uploads')).toBeOnTheScreen();
  });

  it('offers a retry when an upload fails while the publication waits for it', async () => {
    const { listing, openStep, press } = await openListing();
    mockUploadApi();
    await openStep('Review');
    await act(async () => {
      addUploads({ listingId: listing.id, type: 'photo', order: 1 }, createPickedFiles(1));
      updateActivity(getUploads()[0]!.id, { notBefore: Infinity });
    });
    await press('Publish when ready');
    await screen.findByText('Goes live after its uploads');
    act(() => updateActivity(getUploads()[0]!.id, { errorCount: MAX_ERROR_COUNT }));

    await press('Try again');

    expect(await screen.findByText('Your listing is live')).toBeOnTheScreen();
  });

  it('first saves a missing phone number to the profile', async () => {
    const { openStep, press, fill } = await openListing({}, createProfile({ phone: '' }));
    mockApi.onPatch('/me').reply(200, createProfile());
    await openStep('Review');

    await fill('Phone', '0491570006');
    await press('Publish');

    expect(await screen.findByText('Your listing is live')).toBeOnTheScreen();
    expect(mockApi.history.patch[0]?.data).toBe('{"phone":"0491 570 006"}');
  });

  it('is blocked by a phone number that is too short', async () => {
    const { openStep, press, fill } = await openListing({}, createProfile({ phone: '' }));
    await openStep('Review');

    await fill('Phone', '04915701');
    await press('Publish');

    expect(await screen.findByText(/^Enter the full number/)).toBeOnTheScreen();
    expect(mockApi.history.patch).toEqual([]);
  });

  it('shows the refusal of a phone number that was queued', async () => {
    const { openStep, press, fill } = await openListing({}, createProfile({ phone: '' }));
    mockApi.onPatch('/me').networkErrorOnce();
    mockApi.onPatch('/me').reply(400, createValidationError({ phone: 'Check this number.' }));
    await openStep('Review');

    await fill('Phone', '0000000000');
    await press('Publish');

    await screen.findByText('Your listing is live');
    expect(screen.getByText('Check this number.')).toBeOnTheScreen();
  });

  it('returns to the review when the server refuses', async () => {
    const { openStep, press } = await openListing();
    mockApi.onPost(/\/publish$/).reply(400, createValidationError({ media: 'Still processing' }));
    await openStep('Review');

    await press('Publish');

    expect(await screen.findByText('Still processing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  });
});
