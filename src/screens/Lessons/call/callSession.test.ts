import { EventEmitter } from 'node:events';
import type { Socket } from 'socket.io-client';

import { installAdapters, type PlatformAdapters } from '../../../platform/adapters';
import type { PeerListeners, StreamConstraints } from '../../../platform/calls';
import { createCallSession } from './callSession';

const ICE_SERVER = { urls: ['turn:127.0.0.1:3478'], username: 'user', credential: 'secret' };
const PEER = { peerId: 'peer-1', media: { isMicrophoneOn: true, isCameraOn: true } };

function createFakeConnection(listeners: PeerListeners) {
  return {
    listeners,
    addTrack: jest.fn(),
    createOffer: async () => ({ sdp: 'offer-sdp' }),
    createAnswer: async () => ({ sdp: 'answer-sdp' }),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
    addIceCandidate: jest.fn(),
    close: jest.fn(),
  };
}

function createFixture() {
  const connections: ReturnType<typeof createFakeConnection>[] = [];
  const calls = {
    requestPermission: async () => true,
    openStream: jest.fn(async ({ audio, video }: StreamConstraints) => {
      const kinds = [audio && 'audio', video && 'video'].filter(Boolean);
      return { getTracks: () => kinds.map((kind) => ({ kind, enabled: true })) };
    }),
    releaseStream: jest.fn(),
    createPeerConnection: (_configuration: unknown, listeners: PeerListeners) =>
      connections[connections.push(createFakeConnection(listeners)) - 1],
    audio: {
      start: jest.fn(),
      stop: jest.fn(),
      hasWiredHeadset: async () => false,
      setSpeakerOn: jest.fn(),
    },
  };
  installAdapters({ calls } as unknown as PlatformAdapters);
  const server = new EventEmitter();
  const socket = {
    connected: true,
    on: server.on.bind(server),
    off: server.off.bind(server),
    emit: jest.fn(),
    timeout: (): unknown => socket,
  };
  const listSent = (event: string) => socket.emit.mock.calls.filter(([name]) => name === event);
  const session = createCallSession('lesson-1');

  async function joinCall(ack: object) {
    await session.open();
    session.join(socket as unknown as Socket);
    listSent('call:join')[0][2](null, ack);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { calls, connections, server, session, listSent, joinCall };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('devices that open after the screen has closed are released', async () => {
  const { calls, session } = createFixture();

  const opening = session.open();
  session.close();
  await opening;

  expect(calls.releaseStream).toHaveBeenCalledTimes(1);
  expect(session.store.getState().localMedia).toBeUndefined();
});

test('a camera that fails to open leaves the microphone usable', async () => {
  const { calls, session } = createFixture();
  calls.openStream.mockRejectedValueOnce(new Error('camera in use'));

  await session.open();

  expect(session.store.getState().localMedia?.devices).toEqual({
    camera: 'unavailable',
    microphone: 'ready',
  });
});

test('a candidate that arrives before the offer is applied after it', async () => {
  const { connections, server, joinCall } = createFixture();
  await joinCall({ call: { iceServer: ICE_SERVER } });
  server.emit('call:peer-joined', PEER);

  server.emit('call:signal', { peerId: PEER.peerId, candidate: { candidate: 'candidate:1' } });
  await jest.advanceTimersByTimeAsync(0);
  expect(connections[0]?.addIceCandidate).not.toHaveBeenCalled();
  server.emit('call:signal', { peerId: PEER.peerId, description: { type: 'offer', sdp: 'sdp' } });
  await jest.advanceTimersByTimeAsync(0);

  expect(connections[0]?.addIceCandidate).toHaveBeenCalledWith({ candidate: 'candidate:1' });
});

test('a link that stays disconnected is closed, and the call is joined again', async () => {
  const { connections, listSent, joinCall } = createFixture();
  await joinCall({ call: { iceServer: ICE_SERVER, peer: PEER } });

  connections[0]?.listeners.onStateChange('disconnected');
  await jest.advanceTimersByTimeAsync(7000);

  expect(connections[0]?.close).toHaveBeenCalled();
  expect(listSent('call:join')).toHaveLength(2);
});

test('a link that recovers by itself is kept', async () => {
  const { connections, listSent, joinCall } = createFixture();
  await joinCall({ call: { iceServer: ICE_SERVER, peer: PEER } });

  connections[0]?.listeners.onStateChange('disconnected');
  connections[0]?.listeners.onStateChange('connected');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSent('call:join')).toHaveLength(1);
});

test('a refused join ends the call and releases the devices', async () => {
  const { calls, session, joinCall } = createFixture();

  await joinCall({ error: { code: 'calls_not_configured' } });

  expect(session.store.getState().ending).toEqual({ errorCode: 'calls_not_configured' });
  expect(calls.releaseStream).toHaveBeenCalledTimes(1);
  expect(calls.audio.stop).toHaveBeenCalledTimes(1);
});

test('after the server ends the call, a reconnection does not join again', async () => {
  const { server, listSent, joinCall } = createFixture();
  await joinCall({ call: { iceServer: ICE_SERVER } });

  server.emit('call:ended', { lessonId: 'lesson-1', reason: 'replaced' });
  server.emit('connect');

  expect(listSent('call:join')).toHaveLength(1);
});
