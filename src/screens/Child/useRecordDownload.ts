import { useEffect, useRef, useState } from 'react';

import { showFailure } from '../../components/feedback';
import { buildDownloadPath, DOWNLOAD_DIRECTORY } from '../../offline/downloads';
import { getAdapters } from '../../platform/adapters';
import { downloadFile } from '../../services/media';
import { buildRecordExportPath, type RecordExportSummary } from '../../services/recordExport';

const ARCHIVE_DIRECTORY_ID = 'record-export';

function removeArchives() {
  void getAdapters().files.remove(`${DOWNLOAD_DIRECTORY}/${ARCHIVE_DIRECTORY_ID}`);
}

/**
 * Downloads a child's archive and opens the share sheet. The archive is deleted when the screen
 * closes and not when the sheet does, because on Android the receiving app may still be reading it.
 */
export function useRecordDownload(studentId: string) {
  const controller = useRef<AbortController>(undefined);
  const [percent, setPercent] = useState<number>();
  const [storedPath, setStoredPath] = useState<string>();

  useEffect(() => {
    // An archive remains if the app was closed while this screen was open.
    removeArchives();
    return () => {
      controller.current?.abort();
      removeArchives();
    };
  }, []);

  const shareArchive = (path: string) =>
    getAdapters().files.share(path, 'application/zip').catch(showFailure);

  async function startDownload({ fileName, byteCount }: RecordExportSummary) {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const path = buildDownloadPath(ARCHIVE_DIRECTORY_ID, fileName);
    const onProgress = (receivedBytes: number, totalBytes: number) =>
      setPercent((current) =>
        current === undefined
          ? undefined
          : Math.floor((100 * receivedBytes) / (totalBytes > 0 ? totalBytes : byteCount))
      );
    setPercent(0);
    try {
      await downloadFile(buildRecordExportPath(studentId), { path, signal, onProgress });
    } catch (error) {
      if (!signal.aborted) showFailure(error);
      return;
    } finally {
      setPercent(undefined);
    }
    if (signal.aborted) return removeArchives();
    setStoredPath(path);
    await shareArchive(path);
  }

  return {
    /** Undefined while no download runs. */
    percent,
    startDownload,
    cancelDownload: () => controller.current?.abort(),
    /** Undefined until the archive has arrived. */
    shareAgain: storedPath === undefined ? undefined : () => shareArchive(storedPath),
  };
}
