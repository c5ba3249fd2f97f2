import { screen, waitFor } from '@testing-library/react-native';

import { acceptSignIn, createDealerProfile, createProfile } from '../../testing/accounts';
import { createCatalog } from '../../testing/catalogFactory';
import { killApp } from '../../testing/killApp';
import { createListingCard } from '../../testing/listingFactory';
import { createPage, getSentBodies, mockApi } from '../../testing/mockApi';
import { publishChange } from '../../testing/mockSocket';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createDealerResponse, createWantToBuyRequest } from '../../testing/wantToBuyFactory';

const request = createWantToBuyRequest();
const dealerResponse = createDealerResponse();

describe('the buyer', () => {
  const signedInAs = createProfile();
  const DETAIL_URL = '/me/want-to-buy/request-1';
  const renderDetail = () =>
    renderWithProviders(
      { name: 'WantToBuyDetail', params: { requestId: 'request-1' } },
      { signedInAs },
    );

  async function renderForm() {
    mockApi.onGet('/catalog').reply(200, createCatalog());
    const { user } = await renderWithProviders({ name: 'WantToBuyForm' }, { signedInAs });
    const submitButton = await screen.findByRole('button', { name: 'Post request' });
    return { user, submit: () => user.press(submitButton) };
  }

  it('sees each request’s criteria and response count', async () => {
    mockApi.onGet('/me/want-to-buy').reply(200, createPage([{ ...request, response_count: 2 }]));

    await renderWithProviders({ name: 'WantToBuy' }, { signedInAs });

    expect(await screen.findByText('2015–2020 · Up to $400,000 · NSW')).toBeOnTheScreen();
    expect(screen.getByText('2 responses')).toBeOnTheScreen();
  });

  it('posts a request and opens its detail', async () => {
    mockApi
      .onPost('/me/want-to-buy')
      .reply(({ data }) => [201, { ...request, id: JSON.parse(data).id }]);
    const { user, submit } = await renderForm();

    await user.paste(screen.getByLabelText('Maximum price'), '400k');
    await submit();

    expect(await screen.findByText('No responses yet')).toBeOnTheScreen();
    expect(getSentBodies('post')).toMatchObject([{ category: 'trucks', max_price: '400000.00' }]);
  });

  it('clears the body type by changing the category', async () => {
    const { user, submit } = await renderForm();
    await user.press(screen.getByRole('button', { name: 'Body type' }));
    await user.press(await screen.findByRole('radio', { name: 'Tipper' }));

    await user.press(screen.getByRole('radio', { name: 'Trailers' }));
    await submit();

    await waitFor(() =>
      expect(getSentBodies('post')).toMatchObject([{ category: 'trailers', subcategory: '' }]),
    );
  });

  it('keeps the typed request when the session expires', async () => {
    mockApi.onPost('/me/want-to-buy').reply(401).onPost('/auth/refresh').reply(401);
    const { user, submit } = await renderForm();
    await user.paste(screen.getByLabelText('Notes'), 'For livestock work');

    await submit();
    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('For livestock work');
  });

  it('cannot post a year range that ends before it starts', async () => {
    const { user, submit } = await renderForm();

    await user.paste(screen.getByLabelText('Year from'), '2020');
    await user.paste(screen.getByLabelText('Year to'), '2015');
    await submit();

    expect(await screen.findByText('Enter 2020 or later')).toBeOnTheScreen();
    expect(getSentBodies('post')).toEqual([]);
  });

  it('keeps the form after a failure, and retries with the same id', async () => {
    mockApi.onPost('/me/want-to-buy').networkError();
    const { user, submit } = await renderForm();
    await user.paste(screen.getByLabelText('Notes'), 'Road train rated');

    await submit();
    await screen.findByText(/can’t reach Haulyard/);
    await submit();

    const [firstBody, secondBody] = getSentBodies('post');
    expect(secondBody).toMatchObject({ id: firstBody.id, notes: 'Road train rated' });
  });

  it('sees a response as it arrives', async () => {
    mockApi.onGet(DETAIL_URL).reply(200, request);
    await renderDetail();
    await screen.findByText('No responses yet');

    mockApi
      .onGet(DETAIL_URL)
      .reply(200, { ...request, response_count: 1, responses: [dealerResponse] });
    await publishChange('want-to-buy');

    expect(await screen.findByText('Ready to work.')).toBeOnTheScreen();
    expect(screen.getByText('2019 Kenworth T909')).toBeOnTheScreen();
  });

  it('sees the responses offline after a restart', async () => {
    mockApi.onGet(DETAIL_URL).reply(200, { ...request, responses: [dealerResponse] });
    await renderDetail();
    await screen.findByText('Ready to work.');
    killApp();
    mockApi.onGet(DETAIL_URL).networkError();

    await renderDetail();

    expect(await screen.findByText(/^You’re offline. Showing responses/)).toBeOnTheScreen();
    expect(screen.getByText('Ready to work.')).toBeOnTheScreen();
  });

  it('calls a dealer who responded', async () => {
    mockApi
      .onGet(DETAIL_URL)
      .reply(200, { ...request, response_count: 1, responses: [dealerResponse] });
    const { user, services } = await renderDetail();

    await user.press(await screen.findByRole('button', { name: 'Call Central West Trucks' }));

    expect(services.linkOpener.open).toHaveBeenCalledWith('tel:+61255501042');
  });

  it('closes a request after confirmation', async () => {
    mockApi.onGet(DETAIL_URL).reply(200, request);
    mockApi.onPost(`${DETAIL_URL}/close`).reply(200, { ...request, status: 'closed' });
    const { user } = await renderDetail();

    await user.press(await screen.findByRole('button', { name: 'Close request' }));
    await user.press(await screen.findByRole('button', { name: 'Close it' }));

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });
});

describe('the dealer', () => {
  const signedInAs = createDealerProfile();
  const REQUEST_URL = '/want-to-buy/request-1';
  const listing = { ...createListingCard(), is_match: true, is_offered: false };
  const findSendButton = () => screen.findByRole('button', { name: 'Send response' });
  const route = { name: 'BuyerRequest', params: { requestId: 'request-1' } } as const;
  const renderResponseForm = () => renderWithProviders(route, { signedInAs });

  beforeEach(() => {
    mockApi.onGet(REQUEST_URL).reply(200, request);
    mockApi.onGet(`${REQUEST_URL}/listings`).reply(200, createPage([listing]));
  });

  it('sees how many requests are unanswered', async () => {
    mockApi.onGet('/want-to-buy').reply(200, createPage([{ ...request, has_responded: false }]));
    mockApi.onGet('/want-to-buy/unanswered-count').reply(200, { unanswered_count: 1 });

    await renderWithProviders({ name: 'BuyerRequests' }, { signedInAs });

    expect(await screen.findByText('1 to answer')).toBeOnTheScreen();
  });

  it('responds with a listing and a note', async () => {
    mockApi.onPost(`${REQUEST_URL}/responses`).reply(201, dealerResponse);
    const { user } = await renderResponseForm();

    await user.press(await screen.findByRole('radio', { name: /2019 Kenworth T909/ }));
    await user.paste(screen.getByLabelText('Note to the buyer'), 'Ready to work.');
    await user.press(await findSendButton());

    await waitFor(() =>
      expect(getSentBodies('post')).toMatchObject([
        { listing_id: listing.id, note: 'Ready to work.' },
      ]),
    );
  });

  it('cannot send an empty response', async () => {
    const { user } = await renderResponseForm();

    await user.press(await findSendButton());

    expect(await screen.findByText('Choose a listing or write a note')).toBeOnTheScreen();
    expect(getSentBodies('post')).toEqual([]);
  });

  it('gets the form after signing in from a link to a request', async () => {
    const { user, services } = await renderWithProviders(route);
    acceptSignIn(services.signInBrowser, signedInAs);

    await user.press(screen.getByRole('button', { name: 'Sign in or register' }));

    expect(await findSendButton()).toBeOnTheScreen();
  });

  it('goes from an empty feed to the dealer profile’s categories', async () => {
    mockApi.onGet('/want-to-buy').reply(200, createPage([]));
    const { user } = await renderWithProviders({ name: 'BuyerRequests' }, { signedInAs });

    await user.press(await screen.findByRole('button', { name: 'Check your categories' }));

    expect(await screen.findByText('What you sell')).toBeOnTheScreen();
  });

  it('gets no form for an expired request', async () => {
    mockApi.onGet(REQUEST_URL).reply(200, { ...request, status: 'expired' });

    await renderResponseForm();

    expect(await screen.findByText('This request is no longer open.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send response' })).toBeNull();
  });
});
