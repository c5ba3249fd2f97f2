import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readApplications, writeApplication } from './applicationStorage';
import type { FinanceRequest } from './formValues';
import { discardSubmission, restoreSubmissions, sendWaitingSubmissions } from './submissions';
import { accountStores } from '../../accountStores';
import { createProfile } from '../../testing/accounts';
import { createFakeServices } from '../../testing/fakeServices';
import { createListingDetail } from '../../testing/listingFactory';
import { createValidationError, getSentBodies, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const listing = createListingDetail({ price: '200000.00' });
const route = { name: 'Finance', params: { listingId: listing.id } } as const;
const receipt = { reference: 'HF7K3M9XC4T6', status: 'submitted' };
const storedRequest: FinanceRequest = {
  id: 'application-1',
  listing_id: listing.id,
  name: 'Sam Taylor',
  phone: '0491 570 156',
  email: 'sam@example.com',
  business_type: 'company',
  business_number: '99 999 999 999',
  amount: '150000.00',
  deposit: '0.00',
  term_months: 48,
  consent: true,
};

beforeEach(() => {
  mockApi.onGet(`/listings/${listing.id}`).reply(200, listing);
});

const onPostApplication = () => mockApi.onPost('/finance-applications');
const getSentRequests = () => getSentBodies('post', '/finance-applications');

async function renderForm() {
  const result = await renderWithProviders(route, { signedInAs: createProfile() });
  await screen.findByLabelText('Loan amount');
  return result;
}

async function renderCompletedForm() {
  const result = await renderForm();
  await result.user.press(screen.getByRole('radio', { name: 'Company' }));
  await result.user.press(screen.getByRole('checkbox'));
  return result;
}

async function renderAfterRestart() {
  const services = createFakeServices();
  await writeApplication(services.secureStorage, {
    request: storedRequest,
    listingTitle: listing.title,
    currency: 'AUD',
  });
  services.connectivity.setOnline(false);
  const result = await renderWithProviders(route, { services });
  await screen.findByText('Waiting to send');
  await act(async () => services.connectivity.setOnline(true));
  return result;
}

const changeField = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const pressSend = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send application' })));

it('prefills the form from the listing and the profile', async () => {
  await renderForm();

  expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('200,000');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Alex Nguyen');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
});

it('estimates on the amount less the deposit, with the typed rate and balloon', async () => {
  await renderForm();

  await changeField('Loan amount', '250000');
  await changeField('Deposit', '50000');
  await changeField('Yearly rate', '0');
  await changeField('Balloon', '60000');

  expect(screen.getByText('$2,333.33')).toBeOnTheScreen();
});

it.each([
  ['Deposit', '200001', 'The deposit can’t be more than the loan amount'],
  ['Loan amount', '999', 'Enter an amount from 1,000 to 5,000,000'],
  ['Loan amount', '5000001', 'Enter an amount from 1,000 to 5,000,000'],
  ['ABN or NZBN', '1234', 'An ABN has 11 digits and an NZBN has 13'],
])('sends nothing when %s is %s', async (label, text, expectedMessage) => {
  await renderCompletedForm();

  await changeField(label, text);
  await pressSend();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getSentRequests()).toEqual([]);
});

it('sends nothing without consent', async () => {
  const { user } = await renderCompletedForm();

  await user.press(screen.getByRole('checkbox'));
  await pressSend();

  expect(await screen.findByText(/We need your consent/)).toBeOnTheScreen();
  expect(getSentRequests()).toEqual([]);
});

it('shows the reference and keeps nothing on the phone once sent', async () => {
  onPostApplication().reply(201, receipt);
  const { services } = await renderCompletedForm();

  await pressSend();

  expect(await screen.findByText(receipt.reference)).toBeOnTheScreen();
  expect(await readApplications(services.secureStorage)).toEqual([]);
});

it('shows a server refusal under its field and does not queue it', async () => {
  onPostApplication().reply(400, createValidationError({ phone: 'Add the area code.' }));
  const { services } = await renderCompletedForm();

  await pressSend();

  expect(await screen.findByText('Add the area code.')).toBeOnTheScreen();
  expect(await readApplications(services.secureStorage)).toEqual([]);
});

it('keeps a failed send in secure storage only', async () => {
  onPostApplication().networkError();
  const { services } = await renderCompletedForm();
  await changeField('ABN or NZBN', '51824753556');

  await pressSend();

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  const [application] = await readApplications(services.secureStorage);
  expect(application?.request.business_number).toBe('51824753556');
  const plainEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainEntries)).not.toContain('51824753556');
});

it('resends with the same id when the connection returns', async () => {
  onPostApplication().networkErrorOnce();
  onPostApplication().reply(201, receipt);
  const { services } = await renderCompletedForm();
  act(() => services.connectivity.setOnline(false));
  await pressSend();
  await screen.findByText('Waiting to send');

  act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText(receipt.reference)).toBeOnTheScreen();
  const [firstRequest, ...laterRequests] = getSentRequests();
  expect(laterRequests).toEqual([firstRequest]);
});

it('sends a stored application after a restart', async () => {
  onPostApplication().reply(201, receipt);

  await renderAfterRestart();

  expect(await screen.findByText(receipt.reference)).toBeOnTheScreen();
  expect(getSentRequests()).toEqual([storedRequest]);
});

it('reopens a stored application that the server refused, with its values and error', async () => {
  onPostApplication().reply(400, createValidationError({ business_number: 'Check the digits.' }));
  const { user } = await renderAfterRestart();

  await user.press(await screen.findByRole('button', { name: 'Fix application' }));

  expect(await screen.findByLabelText('ABN or NZBN')).toHaveDisplayValue('99 999 999 999');
  expect(screen.getByText('Check the digits.')).toBeOnTheScreen();
});

it('deletes a waiting application that the user discards', async () => {
  onPostApplication().networkError();
  const { user, services } = await renderAfterRestart();

  await user.press(await screen.findByRole('button', { name: 'Discard application' }));
  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(async () => expect(await readApplications(services.secureStorage)).toEqual([]));
});

it('does not send an application that was discarded while an earlier one was in flight', async () => {
  const { secureStorage } = createFakeServices();
  for (const listingId of ['listing-1', 'listing-2']) {
    const request = { ...storedRequest, listing_id: listingId };
    await writeApplication(secureStorage, { request, listingTitle: '', currency: 'AUD' });
  }
  await restoreSubmissions(secureStorage);
  onPostApplication().reply(async () => {
    await discardSubmission(secureStorage, 'listing-2');
    return [201, receipt];
  });

  await sendWaitingSubmissions(secureStorage);

  expect(getSentRequests()).toMatchObject([{ listing_id: 'listing-1' }]);
});

it('deletes a waiting application with the account’s other data', async () => {
  onPostApplication().networkError();
  const { services } = await renderAfterRestart();

  await act(() => Promise.all(accountStores.map((store) => store.clear(services.secureStorage))));

  expect(await readApplications(services.secureStorage)).toEqual([]);
});
