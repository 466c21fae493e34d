import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePhotos } from '../../components/media/useSavePhotos';
import { ActionButton, BottomBar, Column, MeterBar, Typography } from '../../components/ui';
import type { Photo } from '../../services/photos';
import type { Selection } from './useSelection';

/** Saves the selected photos. Those that fail stay selected, and ending the selection stops it. */
export function SaveSelectionBar({ selection }: { selection: Selection<Photo> }) {
  const { t } = useTranslation();
  const { savePhotos, cancelSaving, progress, progressText } = useSavePhotos();
  const stopSaving = useEffectEvent(cancelSaving);
  useEffect(() => () => stopSaving(), []);
  const photos = selection.selectedItems;

  async function saveSelection() {
    const unsavedKeys = await savePhotos(photos.map(({ imageKey }) => imageKey));
    if (unsavedKeys.length === 0) selection.end();
    else selection.keepItems(photos.filter(({ imageKey }) => unsavedKeys.includes(imageKey)));
  }

  const label =
    photos.length > 0 ? t('gallery.saveCount', { count: photos.length }) : t('gallery.selectHint');
  return (
    <BottomBar>
      {progress && (
        <Column gap="xs">
          <Typography variant="smallLabel" color="navy">
            {progressText}
          </Typography>
          <MeterBar fraction={progress.done / progress.count} label={t('media.saveToDevice')} />
        </Column>
      )}
      <ActionButton
        icon="download-outline"
        label={label}
        isBusy={progress !== undefined}
        disabled={photos.length === 0}
        onPress={saveSelection}
      />
    </BottomBar>
  );
}
