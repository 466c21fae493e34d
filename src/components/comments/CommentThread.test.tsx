import { fireEvent, screen } from '@testing-library/react-native';

import { buildUpdate } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { CommentBubble } from './CommentBubble';

jest.mock('./CommentBubble', () => {
  const actual = jest.requireActual('./CommentBubble');
  return { ...actual, CommentBubble: jest.fn(actual.CommentBubble) };
});

const INPUT_PLACEHOLDER = 'Write to the teacher';

const buildComment = (fields) => ({
  id: 'comment-1',
  authorId: 'parent',
  author: {},
  createdAt: '2027-01-15T05:00:00.000Z',
  ...fields,
});

/** Opens an update whose comments are `comments`. Sending a comment adds it to that array. */
async function openThread(comments) {
  await renderApp({
    handlers: {
      'GET /updates': () => ({ items: [buildUpdate()] }),
      'GET /updates/update-1': () => buildUpdate(),
      'GET /comments': () => ({ items: [...comments] }),
      'POST /comments': ({ body }) => comments[comments.push(buildComment(body)) - 1],
    },
  });
  fireEvent.press(await screen.findByLabelText('Life'));
  fireEvent.press(await screen.findByText('She swam today.'));
  // gifted-chat renders nothing until it has been laid out.
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 700 } },
  });
}

test('a comment is sent trimmed, and shown once', async () => {
  const comments = [];
  await openThread(comments);

  fireEvent.changeText(screen.getByPlaceholderText(INPUT_PLACEHOLDER), ' Thank you! ');
  fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByRole('button', { name: /Thank you!/ })).toBeOnTheScreen();
  expect(comments).toMatchObject([{ body: 'Thank you!' }]);
});

test('a comment over the limit is kept and cannot be sent', async () => {
  await openThread([]);

  fireEvent.changeText(screen.getByPlaceholderText(INPUT_PLACEHOLDER), '😀'.repeat(1001));

  expect(await screen.findByText('Use 1000 characters or fewer (1001)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('typing does not render the comment list again', async () => {
  await openThread([buildComment({ body: 'An earlier comment' })]);
  await screen.findByText('An earlier comment');
  CommentBubble.mockClear();

  for (const text of ['T', 'Th', 'Tha'])
    fireEvent.changeText(screen.getByPlaceholderText(INPUT_PLACEHOLDER), text);

  expect(screen.getByDisplayValue('Tha')).toBeOnTheScreen();
  expect(CommentBubble).not.toHaveBeenCalled();
});
