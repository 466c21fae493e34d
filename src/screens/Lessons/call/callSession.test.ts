import { EventEmitter } from 'node:events';
import type { Socket } from 'socket.io-client';

import { installAdapters, type PlatformAdapters } from '../../../platform/adapters';
import type { CaptureDevice, PeerListeners, StreamConstraints } from '../../../platform/calls';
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
    requestPermission: jest.fn(async (_device: CaptureDevice) => true),
    hasPermission: jest.fn(async () => false),
    openStream: jest.fn(async ({ audio, video }: StreamConstraints) => {
      const kinds = [audio && 'audio', video && 'video'].filter(Boolean);
      const tracks = kinds.map((kind) => ({ kind, enabled: true }));
      return { getTracks: () => tracks };
    }),
    releaseStream: jest.fn(),
    createPeerConnection: (_configuration: unknown, listeners: PeerListeners) =>
      connections[connections.push(createFakeConnection(listeners)) - 1],
    audio: {
      start: jest.fn(),
      stop: jest.fn(),
      hasWiredHeadset: jest.fn(async () => false),
      setRoute: jest.fn(),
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
  const listEnabledKinds = () =>
    (session.store.getState().localMedia?.stream?.getTracks() ?? [])
      .filter(({ enabled }) => enabled)
      .map(({ kind }) => kind);
  return { calls, connections, server, session, listSent, listEnabledKinds, joinCall };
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

describe('the background', () => {
  test('disables both tracks and tells the other side', async () => {
    const { session, listSent, listEnabledKinds, joinCall } = createFixture();
    await joinCall({ call: { iceServer: ICE_SERVER, peer: PEER } });

    session.enterBackground();

    expect(listEnabledKinds()).toEqual([]);
    expect(listSent('call:media').at(-1)[1]).toEqual({ isMicrophoneOn: false, isCameraOn: false });
  });

  test('a return enables only the devices that were on', async () => {
    const { session, listEnabledKinds, joinCall } = createFixture();
    await joinCall({ call: { iceServer: ICE_SERVER, peer: PEER } });
    session.toggleDevice('microphone');
    session.enterBackground();

    await session.enterForeground();

    expect(listEnabledKinds()).toEqual(['video']);
  });

  test('a return to the preview opens a camera that was allowed in Settings', async () => {
    const { calls, session, listEnabledKinds } = createFixture();
    calls.requestPermission.mockImplementation(async (device) => device === 'microphone');
    await session.open();
    calls.requestPermission.mockResolvedValue(true);
    calls.hasPermission.mockResolvedValue(true);

    await session.enterForeground();

    expect(listEnabledKinds()).toEqual(['audio', 'video']);
    expect(calls.releaseStream).toHaveBeenCalledTimes(1);
  });

  // On Android each request pauses the app, so a request on return would repeat without end.
  test('a return does not request a permission that is still denied', async () => {
    const { calls, session } = createFixture();
    calls.requestPermission.mockResolvedValue(false);
    await session.open();
    calls.requestPermission.mockClear();

    await session.enterForeground();

    expect(calls.requestPermission).not.toHaveBeenCalled();
  });
});

describe('the audio route', () => {
  test('stays automatic when the call connects, so that a headset is used', async () => {
    const { calls, connections, joinCall } = createFixture();
    await joinCall({ call: { iceServer: ICE_SERVER, peer: PEER } });

    connections[0]?.listeners.onStateChange('connected');

    expect(calls.audio.setRoute).toHaveBeenLastCalledWith('automatic');
  });

  test('shows the speaker as off with a wired headset', async () => {
    const { calls, session, joinCall } = createFixture();
    calls.audio.hasWiredHeadset.mockResolvedValue(true);

    await joinCall({ call: { iceServer: ICE_SERVER } });

    expect(session.store.getState().isSpeakerOn).toBe(false);
  });

  test("keeps the user's choice when the call connects", async () => {
    const { calls, connections, session, joinCall } = createFixture();
    await joinCall({ call: { iceServer: ICE_SERVER, peer: PEER } });
    session.toggleSpeaker();
    calls.audio.setRoute.mockClear();

    connections[0]?.listeners.onStateChange('connected');

    expect(calls.audio.setRoute).toHaveBeenCalledWith('private');
  });
});
