import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildDownloadPath } from '../../offline/downloads';
import { getAdapters } from '../../platform/adapters';
import { buildMediaPath, downloadFile } from '../../services/media';
import { showErrorMessage, showFailure, showSuccess } from '../feedback';

async function savePhoto(imageKey: string, signal: AbortSignal) {
  const { files } = getAdapters();
  const path = buildDownloadPath('photos', `anbu-${imageKey}.jpg`);
  await downloadFile(buildMediaPath(imageKey), { path, signal });
  await files.saveToPhotoLibrary(path).finally(() => files.remove(path));
}

/** Saves full-size images to the phone's library, one at a time. */
export function useSavePhotos() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<{ done: number; count: number }>();
  const controller = useRef<AbortController>(undefined);

  /** Returns the keys that were not saved. */
  async function savePhotos(imageKeys: string[]) {
    const count = imageKeys.length;
    controller.current = new AbortController();
    const { signal } = controller.current;
    let done = 0;
    try {
      for (const imageKey of imageKeys) {
        if (signal.aborted) break;
        setProgress({ done, count });
        await savePhoto(imageKey, signal);
        done += 1;
      }
    } catch (error) {
      if (!signal.aborted && done === 0) showFailure(error);
    }
    if (done > 0 && (done === count || signal.aborted))
      showSuccess(t('media.savedCount', { count: done }));
    else if (done > 0) showErrorMessage(t('media.savedPartly', { done, count }));
    setProgress(undefined);
    return imageKeys.slice(done);
  }

  return {
    savePhotos,
    cancelSaving: () => controller.current?.abort(),
    progress,
    progressText: progress && t('media.saving', progress),
  };
}
