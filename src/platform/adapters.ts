import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { CallAdapter } from './calls';
import type { MapAdapter } from './map';

export type PermissionName =
  'camera' | 'photoLibrary' | 'location' | 'microphone' | 'notifications';

/** Thrown by an adapter when the user has refused a permission that the call needs. */
export class PermissionDeniedError extends Error {
  constructor(readonly permission: PermissionName) {
    super(`permission "${permission}" was denied`);
  }
}

export type Unsubscribe = () => void;

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A file at a URI that may be temporary. */
export interface SourceFile {
  uri: string;
  name: string;
  mime: string;
  byteCount: number;
}

export interface PickedImage extends SourceFile {
  width: number;
  height: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal?: AbortSignal;
  /** `totalBytes` is 0 or less when the response has no Content-Length. */
  onProgress?: (receivedBytes: number, totalBytes: number) => void;
}

/**
 * Files that the operating system does not evict. A `path` is relative, because the app's
 * directory moves when iOS updates the app.
 */
export interface FileStore {
  /** Copies `uri` to `path` and returns the byte count. */
  importFile(uri: string, path: string): Promise<number>;
  /** Leaves a file at `path` only if the whole response arrived with a success status. */
  download(request: DownloadRequest): Promise<void>;
  exists(path: string): boolean;
  getUri(path: string): string;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Removes the copies that pickers and conversions leave behind, and cached images. */
  clearCaches(): Promise<void>;
  /** Returns the axios options that send `file` as the multipart part "file". */
  prepareUpload(file: SourceFile): Promise<Pick<AxiosRequestConfig, 'data' | 'adapter'>>;
  /** Shows a file in the phone's viewer for its type. */
  view(path: string, mime: string): Promise<void>;
  /** Opens the system sheet for saving or sending a file. */
  share(path: string, mime: string): Promise<void>;
  /** Adds an image to the user's photo library. Throws PermissionDeniedError. */
  saveToPhotoLibrary(path: string): Promise<void>;
}

export type ImageSourceName = 'camera' | 'library';

export interface FilePicker {
  /** Returns no images if the user cancels. Throws PermissionDeniedError. */
  pickImages(source: ImageSourceName, maxCount: number): Promise<PickedImage[]>;
  /** Returns the URI of a JPEG copy whose longest edge is at most `maxEdge` pixels. */
  convertToJpeg(image: PickedImage, maxEdge: number): Promise<string>;
  /** Returns undefined if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<SourceFile | undefined>;
  pickVideo(): Promise<SourceFile | undefined>;
}

export interface DevicePushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface Notifier {
  /** Asks for permission, then reports each device token, if the build provides one. */
  subscribeToDeviceToken(
    channelName: string,
    listener: (token: DevicePushToken) => void
  ): Unsubscribe;
  /** Reports the alert id of each tapped notification, the one that launched the app included. */
  subscribeToTaps(listener: (alertId: string) => void): Unsubscribe;
  isPermitted(): Promise<boolean>;
  /** Shows a notification, unless a push has shown or will show the same alert. */
  showAlert(alert: { id: string; title: string }): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  dismissAll(): Promise<void>;
}

export interface SystemServices {
  /** Reports each link that opens the app, the one that launched it included. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  playHaptic(kind: 'selection' | 'success' | 'error'): void;
}

/** Values are YYYY-MM-DD in date mode and HH:mm in time mode. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  locale: string;
  value: string;
  minimum?: string;
  maximum?: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** Everything that needs a phone. index.ts passes the native set to App, and dev/ passes stand-ins. */
export interface PlatformAdapters {
  secrets: SecretStore;
  files: FileStore;
  picker: FilePicker;
  notifier: Notifier;
  system: SystemServices;
  map: MapAdapter;
  calls: CallAdapter;
  /** Mounted under its field while it is open. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

let installedAdapters: PlatformAdapters | undefined;

export function installAdapters(adapters: PlatformAdapters) {
  installedAdapters = adapters;
}

export function getAdapters(): PlatformAdapters {
  if (!installedAdapters) throw new Error('getAdapters was called before installAdapters');
  return installedAdapters;
}
