import { getAdapters } from '../../../platform/adapters';
import type {
  CallStream,
  IceCandidate,
  PeerConnectionState,
  SessionDescription,
} from '../../../platform/calls';
import type { Schemas } from '../../../services/client';

type Signal = Schemas['CallSignal'];

const CONNECT_TIMEOUT_MS = 20_000;
/** A disconnected link often recovers by itself, and takes much longer to report a failure. */
const RECOVERY_TIMEOUT_MS = 5000;

interface PeerLinkOptions {
  peerId: string;
  iceServer: Schemas['IceServer'];
  isOfferer: boolean;
  localStream: CallStream | undefined;
  sendSignal: (signal: Signal) => void;
  onStream: (stream: CallStream | undefined) => void;
  onConnectedChange: (isConnected: boolean) => void;
  /** The link cannot recover, and must be replaced. */
  onFailure: () => void;
}

export type PeerLink = ReturnType<typeof openPeerLink>;

/** One relayed peer connection with one offer and answer. No callback runs after `close`. */
export function openPeerLink(options: PeerLinkOptions) {
  const { peerId, iceServer, isOfferer, localStream, sendSignal } = options;
  let isClosed = false;
  let pendingSteps = Promise.resolve();
  /** Candidates that arrived before the remote description; undefined once that is set. */
  let earlyCandidates: IceCandidate[] | undefined = [];
  let failureTimer = setTimeout(reportFailure, CONNECT_TIMEOUT_MS);

  const connection = getAdapters().calls.createPeerConnection(
    { iceServers: [iceServer], iceTransportPolicy: 'relay', bundlePolicy: 'max-bundle' },
    {
      onCandidate: sendCandidate,
      onStream: (stream) => !isClosed && options.onStream(stream),
      onStateChange: handleStateChange,
    }
  );

  function reportFailure() {
    if (!isClosed) options.onFailure();
  }

  function handleStateChange(state: PeerConnectionState) {
    if (isClosed) return;
    if (state === 'failed') return reportFailure();
    if (state !== 'connected' && state !== 'disconnected') return;
    clearTimeout(failureTimer);
    if (state === 'disconnected') failureTimer = setTimeout(reportFailure, RECOVERY_TIMEOUT_MS);
    options.onConnectedChange(state === 'connected');
  }

  // The server refuses unknown fields, such as a browser's usernameFragment.
  function sendCandidate(gathered: IceCandidate | null) {
    if (isClosed || !gathered?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = gathered;
    sendSignal({
      peerId,
      candidate: {
        candidate,
        sdpMid: sdpMid ?? undefined,
        sdpMLineIndex: sdpMLineIndex ?? undefined,
      },
    });
  }

  function enqueueStep(step: () => Promise<void>) {
    pendingSteps = pendingSteps.then(() => (isClosed ? undefined : step())).catch(reportFailure);
  }

  async function sendDescription(type: SessionDescription['type']) {
    const { sdp = '' } = await (type === 'offer'
      ? connection.createOffer()
      : connection.createAnswer());
    await connection.setLocalDescription({ type, sdp });
    if (!isClosed) sendSignal({ peerId, description: { type, sdp } });
  }

  async function applyDescription(description: SessionDescription) {
    await connection.setRemoteDescription(description);
    const candidates = earlyCandidates ?? [];
    earlyCandidates = undefined;
    for (const candidate of candidates) await applyCandidate(candidate);
    if (description.type === 'offer') await sendDescription('answer');
  }

  async function applyCandidate(candidate: IceCandidate) {
    if (earlyCandidates) earlyCandidates.push(candidate);
    else await connection.addIceCandidate(candidate);
  }

  for (const kind of ['audio', 'video'] as const) {
    const track = localStream?.getTracks().find((other) => other.kind === kind);
    if (localStream && track) connection.addTrack(track, localStream);
    // An offer must have a section for each kind, or the other side could not send it.
    else if (isOfferer) connection.addTransceiver(kind, { direction: 'recvonly' });
  }
  if (isOfferer) enqueueStep(() => sendDescription('offer'));

  return {
    receiveSignal({ peerId: senderId, description, candidate }: Signal) {
      if (senderId !== peerId) return;
      if (description) enqueueStep(() => applyDescription(description));
      if (candidate) enqueueStep(() => applyCandidate(candidate));
    },

    close() {
      isClosed = true;
      clearTimeout(failureTimer);
      connection.close();
    },
  };
}
