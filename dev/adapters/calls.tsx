import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CallAdapter, RecordingPlayerProps, StreamViewProps } from '../../src/platform/calls';
import { RecordingPlayer } from '../../src/platform/native/RecordingPlayer';
import { isDenied } from './permissions';

function BrowserStreamView({ stream, isLocal, isMirrored }: StreamViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream as MediaStream;
  }, [stream]);
  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      muted={isLocal}
      data-testid={isLocal ? 'local-stream' : 'remote-stream'}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

/** A video element cannot send a header, so the file is downloaded first and played from memory. */
function BrowserRecordingPlayer({ url, headers, onError }: RecordingPlayerProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const downloadRecording = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) return onError();
      const createdUrl = URL.createObjectURL(await response.blob());
      signal.addEventListener('abort', () => URL.revokeObjectURL(createdUrl));
      return createdUrl;
    } catch {
      if (!signal.aborted) onError();
    }
  });
  useEffect(() => {
    const controller = new AbortController();
    void downloadRecording(controller.signal).then((result) => result && setObjectUrl(result));
    return () => controller.abort();
  }, [url]);
  return objectUrl ? <RecordingPlayer url={objectUrl} headers={{}} onError={onError} /> : null;
}

export const browserCalls: CallAdapter = {
  requestPermission: async (device) => !isDenied(device),
  hasPermission: async (device) => !isDenied(device),
  openStream: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),

  createPeerConnection(configuration, listeners) {
    const connection = new RTCPeerConnection(configuration);
    connection.onicecandidate = (event) => listeners.onCandidate(event.candidate);
    connection.ontrack = (event) => listeners.onStream(event.streams[0]);
    connection.onconnectionstatechange = () => listeners.onStateChange(connection.connectionState);
    return connection;
  },

  // A browser has one audio output.
  audio: {
    start: () => undefined,
    stop: () => undefined,
    hasWiredHeadset: async () => false,
    setRoute: async () => undefined,
  },
  StreamView: BrowserStreamView,
  RecordingPlayer: BrowserRecordingPlayer,
};
