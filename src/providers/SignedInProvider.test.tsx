import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshTopics } from '../offline/queryCache';
import { renderApp } from '../testing/renderApp';

test('the icon badge is left alone while the unread count is unknown', async () => {
  const { notifier } = await renderApp({
    handlers: { 'GET /alerts/unread': () => new Promise(() => undefined) },
  });

  await screen.findByText('Day 12');

  expect(notifier.setBadgeCount).not.toHaveBeenCalled();
});

test('the icon badge is set again by a reload that returns the same count', async () => {
  const { notifier } = await renderApp({
    handlers: { 'GET /alerts/unread': () => ({ unreadCount: 2 }) },
  });
  await waitFor(() => expect(notifier.setBadgeCount).toHaveBeenCalledWith(2));
  notifier.setBadgeCount.mockClear();

  await act(() => refreshTopics(['alert']));

  await waitFor(() => expect(notifier.setBadgeCount).toHaveBeenCalledWith(2));
});
