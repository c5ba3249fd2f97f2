import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { createLinkingOptions } from './linking';
import { Text } from '../components/ui/Text';
import { renderWithProviders } from '../testing/renderWithProviders';

const getRoutesOfLink = (path: string) =>
  getStateFromPath(path, createLinkingOptions().config)?.routes;

it('opens a search link above Home, with typed parameters', () => {
  expect(getRoutesOfLink('search?make=Hino,Isuzu&year_min=2018')).toMatchObject([
    { name: 'Main' },
    { name: 'Results', params: { make: ['Hino', 'Isuzu'], year_min: 2018 } },
  ]);
});

it('opens the not-found screen for an unknown link', () => {
  expect(getRoutesOfLink('no/such/page')?.at(-1)?.name).toBe('NotFound');
});

it('leads from the not-found screen to Home', async () => {
  const { user } = await renderWithProviders({ name: 'NotFound' });

  await user.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText('Find your next truck')).toBeOnTheScreen();
});

it('recovers from a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): React.ReactNode => {
    throw new Error('render failed');
  });
  const { user } = await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('opens a screen from the drawer', async () => {
  const { user } = await renderWithProviders({ name: 'Browse' });

  await user.press(screen.getByRole('button', { name: 'Open menu' }));
  // The drawer reveals itself through animated props, which do not update in Jest.
  await user.press(screen.getByLabelText('Home', { includeHiddenElements: true }));

  expect(await screen.findByText('Find your next truck')).toBeOnTheScreen();
});
