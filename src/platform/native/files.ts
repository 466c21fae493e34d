import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PermissionDeniedError, type FileStore } from '../adapters';
import { prepareUpload } from './upload';

/** The directories of the cache in which Expo's pickers and converter put their copies. */
const PICKER_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// A segment is encoded, because it can be a user's file name with "#", "?" or "%" in it.
function getUri(path: string) {
  const root = Paths.document.uri.replace(/\/$/, '');
  return [root, ...path.split('/').map(encodeURIComponent)].join('/');
}

function prepareFile(path: string) {
  const file = new File(getUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

function shareFile(path: string, mime: string) {
  return shareAsync(getUri(path), { mimeType: mime });
}

export const nativeFiles: FileStore = {
  getUri,
  exists: (path) => new File(getUri(path)).exists,

  async importFile(uri, path) {
    const destination = prepareFile(path);
    await new File(uri).copy(destination);
    return destination.size;
  },

  // Android streams into the destination, so a broken download would leave a partial file there.
  async download({ url, headers, path, signal, onProgress }) {
    const partial = prepareFile(`${path}.partial`);
    try {
      await File.downloadFileAsync(url, partial, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten, totalBytes),
      });
    } catch (error) {
      deleteIfPresent(partial);
      throw error;
    }
    await partial.move(prepareFile(path));
  },

  async remove(path) {
    const uri = getUri(path);
    deleteIfPresent(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
  },

  async clearCaches() {
    PICKER_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  prepareUpload,

  share: shareFile,

  // iOS's share sheet has a preview. Android's lists only the apps that send or store a file.
  async view(path, mime) {
    if (Platform.OS !== 'android') return shareFile(path, mime);
    const intent = {
      data: new File(getUri(path)).contentUri,
      type: mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    };
    // The intent fails when no viewer is installed.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() =>
      shareFile(path, mime)
    );
  },

  async saveToPhotoLibrary(path) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) throw new PermissionDeniedError('photoLibrary');
    await Asset.create(getUri(path));
  },
};
