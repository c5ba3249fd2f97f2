import { screen, waitFor } from '@testing-library/react-native';

import { createProfile } from '../../testing/accounts';
import { serveListingDetail } from '../../testing/listingDetailFactory';
import { createValidationError, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const ENQUIRIES_URL = /\/enquiries$/;

async function renderForm(options?: Parameters<typeof renderWithProviders>[1]) {
  const listingId = serveListingDetail().id;
  const { user } = await renderWithProviders({ name: 'Enquiry', params: { listingId } }, options);
  const sendButton = await screen.findByRole('button', { name: 'Send message' });
  return { user, submitForm: () => user.press(sendButton) };
}

async function renderCompletedForm() {
  const form = await renderForm();
  await form.user.paste(screen.getByLabelText('Your name'), 'Pat');
  await form.user.paste(screen.getByLabelText('Phone or email'), 'pat@example.com');
  return form;
}

function getSentEnquiries() {
  const requests = mockApi.history.post.filter(({ url }) => ENQUIRIES_URL.test(url ?? ''));
  return requests.map(({ data }) => JSON.parse(data));
}

it('sends nothing without a name', async () => {
  const { submitForm } = await renderForm();

  await submitForm();

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  expect(getSentEnquiries()).toEqual([]);
});

it('fills in a signed-in user’s name', async () => {
  await renderForm({ signedInAs: createProfile({ name: 'Alex Nguyen' }) });

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex Nguyen');
});

it('saves the typed name to a profile that has none', async () => {
  mockApi.onPost(ENQUIRIES_URL).reply(201, {});
  mockApi.onPatch('/me').reply(200, createProfile({ name: 'Pat' }));
  const { user, submitForm } = await renderForm({ signedInAs: createProfile({ name: '' }) });
  await user.paste(screen.getByLabelText('Your name'), 'Pat');

  await submitForm();

  await waitFor(() => expect(mockApi.history.patch).toMatchObject([{ data: '{"name":"Pat"}' }]));
});

it('shows the server’s refusal under its field', async () => {
  mockApi.onPost(ENQUIRIES_URL).reply(400, createValidationError({ contact: 'Check this.' }));
  const { submitForm } = await renderCompletedForm();

  await submitForm();

  expect(await screen.findByText('Check this.')).toBeOnTheScreen();
});

it('retries a failed send with the same id and text', async () => {
  mockApi.onPost(ENQUIRIES_URL).networkErrorOnce().onPost(ENQUIRIES_URL).reply(201, {});
  const { submitForm } = await renderCompletedForm();
  await submitForm();
  await screen.findByText(/can’t reach Haulyard/);

  await submitForm();

  expect(await screen.findByText('Message sent')).toBeOnTheScreen();
  const [first, second] = getSentEnquiries();
  expect(second).toEqual(first);
});
