import { screen } from '@testing-library/react-native';

import { ProblemResponse } from './testing/fakeApi';
import { renderApp } from './testing/renderApp';

test('a stored login opens Home', async () => {
  await renderApp();

  expect(await screen.findByText('Day 12')).toBeOnTheScreen();
});

test('a 401 returns to sign-in', async () => {
  await renderApp({
    handlers: { 'GET /me': () => Promise.reject(new ProblemResponse(401, 'unauthenticated')) },
  });

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});
