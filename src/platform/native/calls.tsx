import { Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  permissions,
  RTCPeerConnection,
  RTCView,
  type MediaStream,
} from 'react-native-webrtc';

import type { CallAdapter, CallAudio, StreamViewProps } from '../calls';
import { RecordingPlayer } from './RecordingPlayer';

/** A forced speaker overrides every headset, so the automatic route forces nothing. */
const FORCE_SPEAKER_FLAGS = { automatic: null, speaker: true, private: false };

function NativeStreamView({ stream, isLocal, isMirrored }: StreamViewProps) {
  const nativeStream = stream as MediaStream;
  // RTCView logs a warning for a stream without video, and native audio plays without a view.
  if (nativeStream.getVideoTracks().length === 0) return null;
  return (
    <RTCView
      streamURL={nativeStream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      // Android stacks video surfaces by zOrder, and not by their order in the view tree.
      zOrder={isLocal ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function hasWiredHeadset() {
  return (await InCallManager.getIsWiredHeadsetPluggedIn()).isWiredHeadsetPluggedIn;
}

const nativeAudio: CallAudio = {
  start: () => InCallManager.start({ media: 'video' }),
  stop: () => InCallManager.stop(),
  hasWiredHeadset,
  async setRoute(route) {
    // The library documents null, and its typing omits it.
    InCallManager.setForceSpeakerphoneOn(FORCE_SPEAKER_FLAGS[route] as boolean);
    // On Android, `false` selects the earpiece even while a headset is plugged in.
    if (route === 'private' && Platform.OS === 'android' && (await hasWiredHeadset()))
      await InCallManager.chooseAudioRoute('WIRED_HEADSET');
  },
};

export const nativeCalls: CallAdapter = {
  requestPermission: async (name) => Boolean(await permissions.request({ name })),
  hasPermission: async (name) => (await permissions.query({ name })) === permissions.RESULT.GRANTED,
  openStream: (constraints) => mediaDevices.getUserMedia(constraints),

  // `track.stop()` only disables a native track. `release` frees it.
  releaseStream(stream: MediaStream) {
    stream.getTracks().forEach((track) => track.stop());
    stream.release();
  },

  createPeerConnection(configuration, listeners) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('icecandidate', (event) => listeners.onCandidate(event.candidate));
    connection.addEventListener('track', (event) => listeners.onStream(event.streams[0]));
    connection.addEventListener('connectionstatechange', () =>
      listeners.onStateChange(connection.connectionState)
    );
    return connection;
  },

  audio: nativeAudio,
  StreamView: NativeStreamView,
  RecordingPlayer,
};
