import { getAdapters } from '../../../platform/adapters';
import type { CallStream, CameraConstraints, CaptureDevice } from '../../../platform/calls';

/** `unavailable` is a permitted device that is missing or in use by another app. */
export type DeviceStatus = 'ready' | 'denied' | 'unavailable';

export interface LocalMedia {
  stream?: CallStream;
  devices: Record<CaptureDevice, DeviceStatus>;
}

const CAPTURE_DEVICES = ['camera', 'microphone'] as const;
const TRACK_KINDS = { camera: 'video', microphone: 'audio' } as const;

/** 480p keeps a call usable on the camp's Wi-Fi. */
export function buildCameraConstraints(isFrontCamera: boolean): CameraConstraints {
  return {
    facingMode: isFrontCamera ? 'user' : 'environment',
    width: 640,
    height: 480,
    frameRate: 24,
  };
}

export function findTrack(stream: CallStream | undefined, device: CaptureDevice) {
  return stream?.getTracks().find(({ kind }) => kind === TRACK_KINDS[device]);
}

/** Tells whether the user has allowed, in Settings, a device that `localMedia` lacks. */
export async function hasNewPermission({ devices }: LocalMedia) {
  const { calls } = getAdapters();
  const deniedDevices = CAPTURE_DEVICES.filter((device) => devices[device] === 'denied');
  const answers = await Promise.all(deniedDevices.map((device) => calls.hasPermission(device)));
  return answers.includes(true);
}

async function tryOpenStream(audio: boolean, video: boolean) {
  if (!audio && !video) return undefined;
  return getAdapters()
    .calls.openStream({ audio, video: video && buildCameraConstraints(true) })
    .catch(() => undefined);
}

/** Opens whichever of the camera and the microphone it can. A call works with neither. */
export async function openLocalMedia(): Promise<LocalMedia> {
  const { calls } = getAdapters();
  const microphone = await calls.requestPermission('microphone');
  const camera = await calls.requestPermission('camera');
  let stream = await tryOpenStream(microphone, camera);
  if (microphone && camera)
    stream ??= (await tryOpenStream(true, false)) ?? (await tryOpenStream(false, true));

  function getStatus(device: CaptureDevice, isPermitted: boolean): DeviceStatus {
    if (!isPermitted) return 'denied';
    return findTrack(stream, device) ? 'ready' : 'unavailable';
  }
  return {
    stream,
    devices: {
      camera: getStatus('camera', camera),
      microphone: getStatus('microphone', microphone),
    },
  };
}
