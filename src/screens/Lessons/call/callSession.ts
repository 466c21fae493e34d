import type { Socket } from 'socket.io-client';
import { createStore } from 'zustand';

import { getAdapters } from '../../../platform/adapters';
import type { AudioRoute, CaptureDevice } from '../../../platform/calls';
import {
  openCallConnection,
  type CallConnection,
  type CallEnding,
  type ConnectionState,
  type MediaState,
} from './callConnection';
import {
  buildCameraConstraints,
  findTrack,
  hasNewPermission,
  openLocalMedia,
  type LocalMedia,
} from './localMedia';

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
  let isInBackground = false;
  let audioRoute: AudioRoute = 'automatic';

  const getStream = () => store.getState().localMedia?.stream;

  /** What is captured now. The store holds the user's choice. */
  function getMediaState(): MediaState {
    const { isMicrophoneOn, isCameraOn } = store.getState();
    return {
      isMicrophoneOn: isMicrophoneOn && !isInBackground,
      isCameraOn: isCameraOn && !isInBackground,
    };
  }

  function applyMediaState() {
    const { isMicrophoneOn, isCameraOn } = getMediaState();
    for (const track of getStream()?.getTracks() ?? [])
      track.enabled = track.kind === 'video' ? isCameraOn : isMicrophoneOn;
    connection?.sendMediaState();
  }

  async function open() {
    const openedGeneration = generation;
    const localMedia = await openLocalMedia();
    if (openedGeneration !== generation) {
      if (localMedia.stream) calls.releaseStream(localMedia.stream);
      return;
    }
    store.setState({
      localMedia,
      isMicrophoneOn: localMedia.devices.microphone === 'ready',
      isCameraOn: localMedia.devices.camera === 'ready',
    });
    applyMediaState();
  }

  function close(ending?: CallEnding) {
    generation += 1;
    connection?.close();
    // iOS refuses to deactivate an audio session that still plays or records.
    if (connection) calls.audio.stop();
    connection = undefined;
    const stream = getStream();
    store.setState({ ...INITIAL_STATE, ending }, true);
    if (stream) calls.releaseStream(stream);
  }

  /**
   * Both systems take the devices from an app in the background. Android does not restart the
   * camera on return unless its track is disabled and enabled again.
   */
  function enterBackground() {
    isInBackground = true;
    applyMediaState();
  }

  async function enterForeground() {
    isInBackground = false;
    applyMediaState();
    const { localMedia } = store.getState();
    if (!localMedia || !(await hasNewPermission(localMedia))) return;
    if (connection || localMedia !== store.getState().localMedia) return;
    close();
    await open();
  }

  async function applyAudioRoute() {
    await calls.audio.setRoute(audioRoute);
    const hasWiredHeadset = await calls.audio.hasWiredHeadset();
    if (audioRoute === 'automatic') store.setState({ isSpeakerOn: !hasWiredHeadset });
  }

  function handleConnectionChange(next: ConnectionState) {
    const wasConnected = store.getState().connection?.status === 'connected';
    store.setState({ connection: next });
    // WebRTC configures the iOS audio session when media starts, which resets the route.
    if (next.status === 'connected' && !wasConnected) void applyAudioRoute();
  }

  function join(socket: Socket) {
    if (connection) return;
    calls.audio.start();
    void applyAudioRoute();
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
    if (!findTrack(getStream(), device)) return;
    store.setState(({ isCameraOn, isMicrophoneOn }) =>
      device === 'camera' ? { isCameraOn: !isCameraOn } : { isMicrophoneOn: !isMicrophoneOn }
    );
    applyMediaState();
  }

  async function flipCamera() {
    const isFrontCamera = !store.getState().isFrontCamera;
    await findTrack(getStream(), 'camera')?.applyConstraints(buildCameraConstraints(isFrontCamera));
    store.setState({ isFrontCamera });
  }

  function toggleSpeaker() {
    const isSpeakerOn = !store.getState().isSpeakerOn;
    store.setState({ isSpeakerOn });
    audioRoute = isSpeakerOn ? 'speaker' : 'private';
    void applyAudioRoute();
  }

  return {
    store,
    open,
    close,
    enterBackground,
    enterForeground,
    join,
    toggleDevice,
    flipCamera,
    toggleSpeaker,
  };
}
