import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure, render } from '@testing-library/react-native';

import { App } from '../App';
import { useAccountStore } from '../context/account';
import { closeLogin, storeLogin } from '../context/login';
import { createFakeAdapters } from './fakeAdapters';
import { installFakeApi } from './fakeApi';
import { buildStudent, buildUser } from './records';

jest.mock('socket.io-client', () => ({
  io: () => Object.assign(new (jest.requireActual('node:events'))(), { disconnect: jest.fn() }),
}));

notifyManager.setNotifyFunction(act);
configure({ asyncUtilTimeout: 120_000 });

afterEach(async () => {
  cleanup();
  await closeLogin();
  useAccountStore.setState({ isRestored: false });
});

/** Renders the whole app for a signed-in user. `handlers` adds to, or replaces, the routes that every start needs. */
export async function renderApp({
  user = buildUser(),
  handlers = {},
  adapters = createFakeAdapters(),
} = {}) {
  const student = buildStudent();
  installFakeApi({
    'GET /me': () => ({ user, serverTime: '2027-01-15T05:00:00.000Z' }),
    'GET /students': () => ({ items: [student] }),
    'GET /students/seoyeon': () => student,
    'GET /students/seoyeon/home': () => ({ student, unreadCounts: {}, todayPhotos: [] }),
    'GET /alerts': () => ({ items: [] }),
    'GET /alerts/unread': () => ({ unreadCount: 0 }),
    'POST /openings': () => undefined,
    ...handlers,
  });
  await storeLogin(adapters.secrets, { token: 'token', user });
  render(<App apiUrl="http://localhost" adapters={adapters} />);
  return adapters;
}
