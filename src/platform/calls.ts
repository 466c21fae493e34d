import type { ComponentType } from 'react';

// These interfaces are the part of the WebRTC API that react-native-webrtc and browsers share.

export type CaptureDevice = 'camera' | 'microphone';

export interface CameraConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export interface CallTrack {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(constraints: CameraConstraints): Promise<void>;
}

export interface CallStream {
  getTracks(): CallTrack[];
}

export interface StreamConstraints {
  audio: boolean;
  video: CameraConstraints | false;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface PeerConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: 'relay';
  bundlePolicy: 'max-bundle';
}

export type PeerConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnection {
  addTrack(track: CallTrack, stream: CallStream): unknown;
  addTransceiver(kind: 'audio' | 'video', init: { direction: 'recvonly' }): unknown;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface PeerListeners {
  /** `candidate` is null once gathering has finished. */
  onCandidate(candidate: IceCandidate | null): void;
  onStream(stream: CallStream | undefined): void;
  onStateChange(state: PeerConnectionState): void;
}

/** Both `automatic` and `private` prefer a headset. Without one they use the speaker and the earpiece. */
export type AudioRoute = 'automatic' | 'speaker' | 'private';

/** Where a call is heard. */
export interface CallAudio {
  start(): void;
  stop(): void;
  hasWiredHeadset(): Promise<boolean>;
  setRoute(route: AudioRoute): Promise<void>;
}

export interface StreamViewProps {
  stream: CallStream;
  /** The local stream is silent, and is drawn above a remote one. */
  isLocal: boolean;
  isMirrored?: boolean;
}

export interface RecordingPlayerProps {
  url: string;
  headers: Record<string, string>;
  onError: () => void;
}

export interface CallAdapter {
  /** Asks the user if they have not answered yet. */
  requestPermission(device: CaptureDevice): Promise<boolean>;
  /** Never asks the user. */
  hasPermission(device: CaptureDevice): Promise<boolean>;
  openStream(constraints: StreamConstraints): Promise<CallStream>;
  /** Frees the devices of a stream from `openStream`. */
  releaseStream(stream: CallStream): void;
  createPeerConnection(configuration: PeerConfiguration, listeners: PeerListeners): PeerConnection;
  audio: CallAudio;
  /** Fills its parent. A remote stream is heard for as long as its view is mounted. */
  StreamView: ComponentType<StreamViewProps>;
  /** Fills its parent, and has controls for seeking. */
  RecordingPlayer: ComponentType<RecordingPlayerProps>;
}
