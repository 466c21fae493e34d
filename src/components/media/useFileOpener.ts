import { buildDownloadPath, storeDownload, useDownloadState } from '../../offline/downloads';
import { getAdapters } from '../../platform/adapters';
import { showFailure } from '../feedback';

export interface RemoteFile {
  /** Names the stored copy, such as a media key. Equal ids must mean equal content. */
  id: string;
  /** The API path, such as the result of `buildMediaPath`. */
  route: string;
  /** The name that the share sheet shows, with its extension. */
  fileName: string;
  mime: string;
}

interface FileOpenerOptions {
  /** Downloads again on every call, for a file that the server generates. */
  forcesDownload?: boolean;
}

/** Keeps a server file on the phone and opens or shares it. Failures are shown as toasts. */
export function useFileOpener(file: RemoteFile, { forcesDownload }: FileOpenerOptions = {}) {
  const path = buildDownloadPath(file.id, file.fileName);
  const { progress, isStored } = useDownloadState(path);

  /** Returns whether the file is stored afterwards. */
  async function storeFile() {
    try {
      if (forcesDownload || !getAdapters().files.exists(path))
        await storeDownload(file.route, path);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  }

  async function openFile() {
    if (await storeFile()) await getAdapters().files.view(path, file.mime).catch(showFailure);
  }

  async function shareFile() {
    if (await storeFile()) await getAdapters().files.share(path, file.mime).catch(showFailure);
  }

  return {
    openFile,
    shareFile,
    storeFile,
    path,
    progress,
    isDownloading: progress !== undefined,
    isStored,
  };
}
