import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildDownloadPath } from '../../offline/downloads';
import { getAdapters } from '../../platform/adapters';
import { buildMediaPath, downloadFile } from '../../services/media';
import { showErrorMessage, showFailure, showSuccess } from '../feedback';

async function savePhoto(imageKey: string) {
  const { files } = getAdapters();
  const path = buildDownloadPath('photos', `anbu-${imageKey}.jpg`);
  await downloadFile(buildMediaPath(imageKey), { path });
  await files.saveToPhotoLibrary(path).finally(() => files.remove(path));
}

/** Saves full-size images to the phone's library, one at a time. */
export function useSavePhotos() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<{ done: number; count: number }>();

  /** Returns the keys that were not saved. */
  async function savePhotos(imageKeys: string[]) {
    const count = imageKeys.length;
    let done = 0;
    try {
      for (const imageKey of imageKeys) {
        setProgress({ done, count });
        await savePhoto(imageKey);
        done += 1;
      }
      showSuccess(t('media.savedCount', { count }));
    } catch (error) {
      if (done > 0) showErrorMessage(t('media.savedPartly', { done, count }));
      else showFailure(error);
    }
    setProgress(undefined);
    return imageKeys.slice(done);
  }

  return { savePhotos, progress, progressText: progress && t('media.saving', progress) };
}
