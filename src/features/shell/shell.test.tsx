import { screen } from '@testing-library/react-native';

import * as allowance from '@/features/account/allowance';
import { buildErrorResponse, mockApi, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

afterEach(() => jest.spyOn(console, 'error').mockRestore());

test('the error boundary leads back to Home from a screen that cannot render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(allowance, 'formatStoryCost').mockImplementation(() => {
    throw new Error('Render failure');
  });
  const { user } = await renderApp();
  await screen.findByText('3 free stories');
  await user.press(screen.getByRole('button', { name: 'New story' }));

  await user.press(await screen.findByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('button', { name: 'New story' })).toBeOnTheScreen();
});

test('an unknown link leads back to Home', async () => {
  const { user } = await renderApp({ route: '/no-such-screen' });

  await user.press(await screen.findByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('button', { name: 'New story' })).toBeOnTheScreen();
});

test('Try again opens Home after the profiles failed to load', async () => {
  mockEndpoint('get', '/profiles', () => buildErrorResponse(500));
  const { user } = await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi.resetHandlers();

  await user.press(retryButton);

  expect(await screen.findByRole('button', { name: 'New story' })).toBeOnTheScreen();
});
