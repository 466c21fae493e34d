import { create } from 'zustand';

import { getAdapters } from '../platform/adapters';
import { ApiError } from '../services/apiError';
import { buildAuthHeaders } from '../services/client';
import { downloadFile } from '../services/media';

/** Downloaded files live under one directory, which sign-out deletes. */
export const DOWNLOAD_DIRECTORY = 'downloads';
/** Android allows 255 bytes in a file name, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** The received percentage of each running download, by path. */
const useDownloadStore = create<Record<string, number | undefined>>(() => ({}));
const downloadsByPath = new Map<string, Promise<void>>();

/** `id` keeps equal file names apart, and `fileName` is what the share sheet shows. */
export function buildDownloadPath(id: string, fileName: string) {
  const safeName = fileName.replace(/[/\\:*?"<>|]/g, '_');
  const baseName = safeName.replace(/\.\w+$/, '');
  const shortBaseName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${DOWNLOAD_DIRECTORY}/${id}/${shortBaseName}${safeName.slice(baseName.length)}`;
}

async function runDownload(route: string, path: string) {
  const { Authorization: initialAuthorization } = buildAuthHeaders();
  function reportProgress(receivedBytes: number, totalBytes: number) {
    const percent = totalBytes > 0 ? Math.floor((receivedBytes / totalBytes) * 100) : 0;
    if (percent !== useDownloadStore.getState()[path])
      useDownloadStore.setState({ [path]: percent });
  }

  useDownloadStore.setState({ [path]: 0 });
  await downloadFile(route, { path, onProgress: reportProgress });
  // A download that outlasts a sign-out must not leave its file for the next user.
  if (buildAuthHeaders().Authorization !== initialAuthorization) {
    await getAdapters().files.remove(path);
    throw new ApiError(401, 'unauthenticated');
  }
}

/** Downloads the API path `route` to `path`. Callers with the same `path` share one download. */
export function storeDownload(route: string, path: string) {
  const download =
    downloadsByPath.get(path) ??
    runDownload(route, path).finally(() => {
      downloadsByPath.delete(path);
      useDownloadStore.setState({ [path]: undefined });
    });
  downloadsByPath.set(path, download);
  return download;
}

/** `progress` runs from 0 to 1, and is undefined while no download to `path` runs. */
export function useDownloadState(path: string) {
  const percent = useDownloadStore((percents) => percents[path]);
  const isStored = useDownloadStore(() => getAdapters().files.exists(path));
  return { progress: percent === undefined ? undefined : percent / 100, isStored };
}
