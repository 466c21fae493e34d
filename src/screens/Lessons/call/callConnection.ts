import type { Socket } from 'socket.io-client';

import type { CallStream } from '../../../platform/calls';
import type { Schemas } from '../../../services/client';
import { openPeerLink, type PeerLink } from './peerLink';

export type MediaState = Schemas['CallMediaState'];

/** `peerDropped` is a wait for a peer who lost the network, and `peerLeft` for one who left. */
export type ConnectionStatus =
  'connecting' | 'waiting' | 'connected' | 'reconnecting' | 'peerDropped' | 'peerLeft';

export interface ConnectionState {
  status: ConnectionStatus;
  peerMedia?: MediaState;
  remoteStream?: CallStream;
}

/** The server either removed the participant for `reason`, or refused the join with `errorCode`. */
export type CallEnding = { reason: Schemas['CallEndedEvent']['reason'] } | { errorCode: string };

const ACK_TIMEOUT_MS = 10_000;
const REJOIN_DELAY_MS = 1500;

interface CallConnectionOptions {
  socket: Socket;
  lessonId: string;
  localStream: CallStream | undefined;
  getMediaState: () => MediaState;
  onChange: (state: ConnectionState) => void;
  onEnd: (ending: CallEnding) => void;
}

export type CallConnection = ReturnType<typeof openCallConnection>;

/** Joins a call and stays in it until `close`, by the protocol in docs/video-lessons.md. */
export function openCallConnection(options: CallConnectionOptions) {
  const { socket, lessonId, localStream, getMediaState, onChange, onEnd } = options;
  let state: ConnectionState = { status: 'connecting' };
  let link: PeerLink | undefined;
  /** Present while the server has this socket in the call. */
  let iceServer: Schemas['IceServer'] | undefined;
  /** Incremented to make the acknowledgement of an earlier join obsolete. */
  let joinGeneration = 0;
  let rejoinTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(next: ConnectionState) {
    state = next;
    onChange(state);
  }

  // The client would buffer an event while disconnected, and send it on the next connection.
  function emitIfConnected(event: string, payload: object) {
    if (socket.connected) socket.emit(event, payload);
  }

  function closeLink() {
    link?.close();
    link = undefined;
  }

  function resetJoin() {
    closeLink();
    clearTimeout(rejoinTimer);
    iceServer = undefined;
    joinGeneration += 1;
  }

  function waitForReconnection() {
    resetJoin();
    setState({ status: 'reconnecting' });
  }

  function scheduleRejoin() {
    waitForReconnection();
    rejoinTimer = setTimeout(sendJoin, REJOIN_DELAY_MS);
  }

  function sendJoin() {
    if (!socket.connected) return waitForReconnection();
    resetJoin();
    const generation = joinGeneration;
    const input: Schemas['CallJoinInput'] = { lessonId, media: getMediaState() };
    // A callback, unlike a promise, runs before the events that follow the acknowledgement.
    socket
      .timeout(ACK_TIMEOUT_MS)
      .emit('call:join', input, (_timeoutError: unknown, ack?: Schemas['CallAck']) => {
        if (generation === joinGeneration) handleJoinAck(ack ?? {});
      });
  }

  function handleJoinAck({ call, error }: Schemas['CallAck']) {
    if (error && error.code !== 'internal_error') return onEnd({ errorCode: error.code });
    if (!call) return scheduleRejoin();
    iceServer = call.iceServer;
    if (call.peer) connectToPeer(call.peer, true);
    else setState({ status: 'waiting' });
  }

  function connectToPeer({ peerId, media }: Schemas['CallPeer'], isOfferer: boolean) {
    if (!iceServer) return;
    closeLink();
    const status = state.status === 'reconnecting' ? 'reconnecting' : 'connecting';
    setState({ status, peerMedia: media });
    link = openPeerLink({
      peerId,
      iceServer,
      isOfferer,
      localStream,
      sendSignal: (signal) => emitIfConnected('call:signal', signal),
      onStream: (remoteStream) => setState({ ...state, remoteStream }),
      onConnectedChange: (isConnected) =>
        setState({ ...state, status: isConnected ? 'connected' : 'reconnecting' }),
      onFailure: scheduleRejoin,
    });
  }

  function handlePeerLeft({ isConnectionLost }: Schemas['CallPeerLeftEvent']) {
    if (!iceServer) return;
    closeLink();
    setState({ status: isConnectionLost ? 'peerDropped' : 'peerLeft' });
  }

  const listeners = Object.entries({
    connect: sendJoin,
    disconnect: waitForReconnection,
    'call:peer-joined': (peer: Schemas['CallPeer']) => connectToPeer(peer, false),
    'call:peer-left': handlePeerLeft,
    'call:signal': (signal: Schemas['CallSignal']) => link?.receiveSignal(signal),
    'call:media': (peerMedia: MediaState) => setState({ ...state, peerMedia }),
    'call:ended': (event: Schemas['CallEndedEvent']) =>
      event.lessonId === lessonId && onEnd({ reason: event.reason }),
  });
  listeners.forEach(([event, listener]) => socket.on(event, listener));
  setState(state);
  sendJoin();

  return {
    sendMediaState: () => emitIfConnected('call:media', getMediaState()),

    close() {
      listeners.forEach(([event, listener]) => socket.off(event, listener));
      resetJoin();
      emitIfConnected('call:leave', {});
    },
  };
}
