import { act, renderHook } from '@testing-library/react-native';

import { useIsOffline } from '../offline/connection';
import { OFFLINE_GRACE_PERIOD_MS, openSocket } from './socket';

jest.mock('socket.io-client', () => ({
  io: () =>
    Object.assign(new (jest.requireActual('node:events'))(), {
      active: true,
      disconnect: jest.fn(),
    }),
}));

let connection;
let isOffline;

const emitEvent = (...event) => act(() => void connection.socket.emit(...event));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  connection = openSocket('token', jest.fn());
  isOffline = renderHook(useIsOffline).result;
  emitEvent('connect');
  emitEvent('disconnect');
});

afterEach(() => act(connection.closeSocket));

test('a socket that reconnects within the grace period is never offline', () => {
  advanceTime(OFFLINE_GRACE_PERIOD_MS - 1);
  expect(isOffline.current).toBe(false);

  emitEvent('connect');
  advanceTime(OFFLINE_GRACE_PERIOD_MS);

  expect(isOffline.current).toBe(false);
});

test('a socket that stays disconnected is offline after the grace period', () => {
  advanceTime(OFFLINE_GRACE_PERIOD_MS);

  expect(isOffline.current).toBe(true);
});

test('a failed reconnection is offline at once', () => {
  emitEvent('connect_error', new Error('websocket error'));

  expect(isOffline.current).toBe(true);
});
