export const GRID_COLUMN_COUNT = 3;

export interface GridHeading<Photo> {
  kind: 'heading';
  id: string;
  date: string;
  /** The loaded photos of the date. */
  photos: Photo[];
}

export interface GridRow<Photo> {
  kind: 'row';
  id: string;
  photos: Photo[];
  /** The index of the row's first photo among the photos of its date. */
  startIndex: number;
  /** The number of photos of the same date in the rows below. */
  followingCount: number;
}

export type GridItem<Photo> = GridHeading<Photo> | GridRow<Photo>;

/** Returns a heading for each date, followed by the date's photos in rows. */
export function buildGridItems<Photo extends { takenAt: string }>(allPhotos: Photo[]) {
  const photosByDate = new Map<string, Photo[]>();
  for (const photo of allPhotos) {
    const photos = photosByDate.get(photo.takenAt) ?? [];
    photos.push(photo);
    photosByDate.set(photo.takenAt, photos);
  }
  const items: GridItem<Photo>[] = [];
  for (const [date, photos] of photosByDate) {
    items.push({ kind: 'heading', id: date, date, photos });
    for (let startIndex = 0; startIndex < photos.length; startIndex += GRID_COLUMN_COUNT) {
      const endIndex = Math.min(startIndex + GRID_COLUMN_COUNT, photos.length);
      items.push({
        kind: 'row',
        id: `${date}:${startIndex}`,
        photos: photos.slice(startIndex, endIndex),
        startIndex,
        followingCount: photos.length - endIndex,
      });
    }
  }
  return items;
}

/** Returns the index of a viewed photo in a changed list, or its neighbour's if it was removed. */
export function findViewedIndex(photos: { id: string }[], photoId: string, previousIndex: number) {
  const index = photos.findIndex(({ id }) => id === photoId);
  return index >= 0 ? index : Math.min(previousIndex, photos.length - 1);
}
