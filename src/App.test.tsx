import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemResponse } from './testing/fakeApi';
import { buildUpdate } from './testing/records';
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

test('a comment is queued from an update and then shown once', async () => {
  const createComment = jest.fn(({ body }) => ({
    ...body,
    id: 'comment-1',
    authorId: 'parent',
    author: {},
    createdAt: '2027-01-15T05:00:00.000Z',
  }));
  await renderApp({
    handlers: {
      'GET /updates': () => ({ items: [buildUpdate()] }),
      'GET /updates/update-1': () => buildUpdate(),
      'GET /comments': () => ({ items: createComment.mock.results.map(({ value }) => value) }),
      'POST /comments': createComment,
    },
  });
  fireEvent.press(await screen.findByLabelText('Life'));
  fireEvent.press(await screen.findByText('She swam today.'));
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 700 } },
  });

  fireEvent.changeText(screen.getByPlaceholderText('Write to the teacher'), ' Thank you! ');
  fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByRole('button', { name: /Thank you!/ })).toBeOnTheScreen();
  expect(createComment).toHaveBeenCalledTimes(1);
  expect(createComment.mock.calls[0][0].body.body).toBe('Thank you!');
});
