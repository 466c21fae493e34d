import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPager } from '../../components/media/PhotoPager';
import { EmptyPlaceholder, ScrollLayout } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/stack';
import { findViewedIndex } from '../../rules/photoGrid';
import type { Photo } from '../../services/photos';
import { PhotoCaption } from './PhotoCaption';
import { PhotoEditSheet } from './PhotoEditSheet';
import { PhotoMenuButton } from './PhotoMenuButton';
import { usePhotos } from './queries';

/** The next page loads once this few photos follow the one on screen. */
const PREFETCH_DISTANCE = 6;

export function GalleryViewerScreen({ route }: ScreenProps<'GalleryViewer'>) {
  const { t } = useTranslation();
  const { query, items: photos } = usePhotos(route.params.source);
  if (photos.length > 0) {
    return (
      <LivePager
        photos={photos}
        initialPhotoId={route.params.photoId}
        hasMore={query.hasNextPage}
        onNearEnd={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }
  return (
    <ScrollLayout title={t('common.sections.gallery')} query={query}>
      <EmptyPlaceholder
        icon="lock-closed"
        title={t('common.notAvailable')}
        hint={t('common.notAvailableHint')}
      />
    </ScrollLayout>
  );
}

interface LivePagerProps {
  photos: Photo[];
  initialPhotoId: string;
  hasMore: boolean;
  onNearEnd: () => void;
}

/** Keeps the same photo on screen while photos are added to or removed from `photos`. */
function LivePager({ photos, initialPhotoId, hasMore, onNearEnd }: LivePagerProps) {
  const closeScreen = useCloseScreen();
  const [editedPhotoId, setEditedPhotoId] = useState<string>();
  const editedPhoto = photos.find(({ id }) => id === editedPhotoId);
  const [position, setPosition] = useState({ photoId: initialPhotoId, index: 0, pagerKey: 0 });
  const index = findViewedIndex(photos, position.photoId, position.index);
  const photo = photos[index];
  if (!photo) return null;
  // PhotoPager reads `initialIndex` once, so it is mounted again when the photo has moved.
  if (index !== position.index || photo.id !== position.photoId) {
    setPosition({ photoId: photo.id, index, pagerKey: position.pagerKey + 1 });
  }

  function handleIndexChange(nextIndex: number) {
    const photoId = photos[nextIndex]?.id;
    if (photoId) setPosition((current) => ({ ...current, photoId, index: nextIndex }));
    if (photos.length - nextIndex <= PREFETCH_DISTANCE) onNearEnd();
  }

  return (
    <>
      <PhotoPager
        key={position.pagerKey}
        imageKeys={photos.map(({ imageKey }) => imageKey)}
        initialIndex={index}
        hasMore={hasMore}
        onIndexChange={handleIndexChange}
        renderCaption={() => <PhotoCaption photo={photo} />}
        renderAction={() => (
          <PhotoMenuButton
            photo={photo}
            onEdit={() => setEditedPhotoId(photo.id)}
            onRemoved={closeScreen}
          />
        )}
      />
      {editedPhoto && (
        <PhotoEditSheet photo={editedPhoto} onClose={() => setEditedPhotoId(undefined)} />
      )}
    </>
  );
}
