import { act, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import type { CallAdapter } from '../calls';

// The JavaScript of react-native-webrtc and react-native-incall-manager runs, above fake native modules.
const webRtc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(),
  checkPermission: jest.fn(),
  getUserMedia: jest.fn((constraints, resolve) =>
    resolve(
      'stream-1',
      ['audio', 'video']
        .filter((kind) => constraints[kind])
        .map((kind) => ({ id: `${kind}-1`, kind, readyState: 'live', settings: {} }))
    )
  ),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
  peerConnectionInit: jest.fn((_configuration: unknown, _id: number) => true),
};
const inCallManager = {
  start: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  chooseAudioRoute: jest.fn(),
  getIsWiredHeadsetPluggedIn: jest.fn(),
};
Object.assign(NativeModules, { WebRTCModule: webRtc, InCallManager: inCallManager });

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));
// The library writes a debug line for each call.
jest.spyOn(console, 'log').mockImplementation(() => undefined);

// The libraries read their native modules on import.
const { nativeCalls } = jest.requireActual<{ nativeCalls: CallAdapter }>('./calls');

const CONSTRAINTS = {
  audio: true,
  video: { facingMode: 'user', width: 640, height: 480, frameRate: 24 },
} as const;

function answerPermissionRequests(isGranted: boolean) {
  webRtc.requestPermission.mockResolvedValue(isGranted);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(isGranted ? 'granted' : 'denied');
}

function createConnection() {
  const listeners = { onCandidate: jest.fn(), onStream: jest.fn(), onStateChange: jest.fn() };
  nativeCalls.createPeerConnection(
    {
      iceServers: [{ urls: ['turn:127.0.0.1:3478'], username: 'user', credential: 'secret' }],
      iceTransportPolicy: 'relay',
      bundlePolicy: 'max-bundle',
    },
    listeners
  );
  const [configuration, pcId] = webRtc.peerConnectionInit.mock.lastCall ?? [];
  return { listeners, configuration, pcId };
}

beforeEach(() => {
  jest.clearAllMocks();
  answerPermissionRequests(true);
});

test.each([true, false])("requestPermission returns the user's answer %s", async (isGranted) => {
  answerPermissionRequests(isGranted);

  expect(await nativeCalls.requestPermission('camera')).toBe(isGranted);
});

test.each([true, false])('hasPermission returns %s without a request', async (isGranted) => {
  webRtc.checkPermission.mockResolvedValue(isGranted ? 'granted' : 'denied');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

  expect(await nativeCalls.hasPermission('camera')).toBe(isGranted);
  expect(webRtc.requestPermission).not.toHaveBeenCalled();
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

test('releaseStream frees each native track and the stream', async () => {
  nativeCalls.releaseStream(await nativeCalls.openStream(CONSTRAINTS));

  expect(webRtc.mediaStreamTrackRelease.mock.calls).toEqual([['audio-1'], ['video-1']]);
  expect(webRtc.mediaStreamRelease).toHaveBeenCalledWith('stream-1');
});

test('a peer connection passes the relay policy to the native module', () => {
  expect(createConnection().configuration).toMatchObject({ iceTransportPolicy: 'relay' });
});

test('a peer connection reports its state', () => {
  const { listeners, pcId } = createConnection();

  DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'failed' });

  expect(listeners.onStateChange).toHaveBeenCalledWith('failed');
});

test('a peer connection reports its candidates', () => {
  const { listeners, pcId } = createConnection();
  const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

  DeviceEventEmitter.emit('peerConnectionGotICECandidate', { pcId, candidate, sdp: {} });

  expect(listeners.onCandidate).toHaveBeenCalledWith(expect.objectContaining(candidate));
});

test('the local view is drawn above a remote one', async () => {
  render(<nativeCalls.StreamView isLocal stream={await nativeCalls.openStream(CONSTRAINTS)} />);

  expect(screen.root.props).toMatchObject({ streamURL: 'stream-1', zOrder: 1 });
});

test('a stream without video has no native view', async () => {
  const stream = await nativeCalls.openStream({ audio: true, video: false });

  render(<nativeCalls.StreamView isLocal={false} stream={stream} />);

  expect(screen.toJSON()).toBeNull();
});

test.each([
  ['automatic', 0],
  ['speaker', 1],
  ['private', -1],
] as const)('the %s route sends the native flag %d', async (route, expectedFlag) => {
  await nativeCalls.audio.setRoute(route);

  expect(inCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedFlag);
});

test('the private route selects a plugged-in headset on Android only', async () => {
  inCallManager.getIsWiredHeadsetPluggedIn.mockResolvedValueOnce(true);

  await nativeCalls.audio.setRoute('private');

  expect(inCallManager.chooseAudioRoute.mock.calls).toEqual(
    Platform.OS === 'android' ? [['WIRED_HEADSET']] : []
  );
});

describe('RecordingPlayer', () => {
  const url = 'https://anbu.test/media/key';
  const headers = { Authorization: 'Bearer token' };

  function renderPlayer() {
    const addListener = jest.fn().mockReturnValue({ remove: jest.fn() });
    jest.mocked(useVideoPlayer).mockReturnValue({ addListener } as never);
    const onError = jest.fn();
    render(<nativeCalls.RecordingPlayer url={url} headers={headers} onError={onError} />);
    return { onError, emitStatus: addListener.mock.lastCall[1] };
  }

  test('sends the token in a header and caches nothing', () => {
    renderPlayer();

    expect(jest.mocked(useVideoPlayer).mock.lastCall?.[0]).toEqual({
      uri: url,
      headers,
      useCaching: false,
    });
  });

  test('reports a playback error', () => {
    const { onError, emitStatus } = renderPlayer();

    act(() => emitStatus({ status: 'error' }));

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
