import type { Socket } from 'socket.io-client';
import { createStore } from 'zustand';

import { getAdapters } from '../../../platform/adapters';
import type { CaptureDevice } from '../../../platform/calls';
import {
  openCallConnection,
  type CallConnection,
  type CallEnding,
  type ConnectionState,
  type MediaState,
} from './callConnection';
import { buildCameraConstraints, findTrack, openLocalMedia, type LocalMedia } from './localMedia';

export interface CallState extends MediaState {
  /** Absent until the user has answered the permission requests. */
  localMedia?: LocalMedia;
  isFrontCamera: boolean;
  isSpeakerOn: boolean;
  /** Present from the join until the end. */
  connection?: ConnectionState;
  ending?: CallEnding;
}

const INITIAL_STATE: CallState = {
  isMicrophoneOn: false,
  isCameraOn: false,
  isFrontCamera: true,
  isSpeakerOn: true,
};

export type CallSession = ReturnType<typeof createCallSession>;

/** The devices and the connection of one call screen: `open` previews, and `close` frees them all. */
export function createCallSession(lessonId: string) {
  const { calls } = getAdapters();
  const store = createStore<CallState>(() => INITIAL_STATE);
  let connection: CallConnection | undefined;
  /** Incremented by `close`, so that devices that open after it are released. */
  let generation = 0;

  const getStream = () => store.getState().localMedia?.stream;

  function getMediaState(): MediaState {
    const { isMicrophoneOn, isCameraOn } = store.getState();
    return { isMicrophoneOn, isCameraOn };
  }

  async function open() {
    const openedGeneration = generation;
    const hasWiredHeadset = await calls.audio.hasWiredHeadset();
    const localMedia = await openLocalMedia();
    if (openedGeneration !== generation) {
      if (localMedia.stream) calls.releaseStream(localMedia.stream);
      return;
    }
    store.setState({
      localMedia,
      isMicrophoneOn: localMedia.devices.microphone === 'ready',
      isCameraOn: localMedia.devices.camera === 'ready',
      isSpeakerOn: !hasWiredHeadset,
    });
  }

  function close(ending?: CallEnding) {
    generation += 1;
    if (connection) calls.audio.stop();
    connection?.close();
    connection = undefined;
    const stream = getStream();
    store.setState({ ...INITIAL_STATE, ending }, true);
    if (stream) calls.releaseStream(stream);
  }

  function applyAudioRoute() {
    void calls.audio.setSpeakerOn(store.getState().isSpeakerOn);
  }

  function handleConnectionChange(next: ConnectionState) {
    const wasConnected = store.getState().connection?.status === 'connected';
    store.setState({ connection: next });
    // WebRTC configures the iOS audio session when media starts, which resets the route.
    if (next.status === 'connected' && !wasConnected) applyAudioRoute();
  }

  function join(socket: Socket) {
    if (connection) return;
    calls.audio.start();
    connection = openCallConnection({
      socket,
      lessonId,
      localStream: getStream(),
      getMediaState,
      onChange: handleConnectionChange,
      onEnd: close,
    });
  }

  function toggleDevice(device: CaptureDevice) {
    const track = findTrack(getStream(), device);
    if (!track) return;
    const isOn = !track.enabled;
    track.enabled = isOn;
    store.setState(device === 'camera' ? { isCameraOn: isOn } : { isMicrophoneOn: isOn });
    connection?.sendMediaState();
  }

  async function flipCamera() {
    const isFrontCamera = !store.getState().isFrontCamera;
    await findTrack(getStream(), 'camera')?.applyConstraints(buildCameraConstraints(isFrontCamera));
    store.setState({ isFrontCamera });
  }

  function toggleSpeaker() {
    store.setState(({ isSpeakerOn }) => ({ isSpeakerOn: !isSpeakerOn }));
    applyAudioRoute();
  }

  return { store, open, close, join, toggleDevice, flipCamera, toggleSpeaker };
}
