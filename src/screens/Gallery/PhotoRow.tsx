import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoteImage } from '../../components/media/RemoteImage';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { Tag, Tappable } from '../../components/ui';
import { formatDate, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import { GRID_COLUMN_COUNT, type GridRow } from '../../rules/photoGrid';
import { buildMediaPath } from '../../services/media';
import type { Photo } from '../../services/photos';
import { radii, spacing } from '../../theme/tokens';
import { SelectionMark } from './SelectionMark';
import type { Selection } from './useSelection';

const MAX_MARK_COUNT = 2;
const MARK_SIZE = 23;
export const TILE_GAP = 3;

interface PhotoRowProps {
  row: GridRow<Photo>;
  selection: Selection<Photo>;
  onOpen: (photoId: string) => void;
}

/** The photos of a date form one block, of which only the outer corners are round. */
function computeCornerStyle(
  { photos, startIndex, followingCount }: GridRow<Photo>,
  column: number
) {
  const getRadius = (isOuter: boolean) => (isOuter ? radii.tile : 0);
  const isLeft = column === 0;
  const isRight = column === photos.length - 1;
  const isTop = startIndex === 0;
  const isBottom = followingCount <= column;
  return {
    borderTopLeftRadius: getRadius(isTop && isLeft),
    borderTopRightRadius: getRadius(isTop && isRight),
    borderBottomLeftRadius: getRadius(isBottom && isLeft),
    borderBottomRightRadius: getRadius(isBottom && isRight),
  };
}

export function PhotoRow({ row, selection, onOpen }: PhotoRowProps) {
  const { t } = useTranslation();

  // Tiles are keyed by column, so that the list can recycle their image views.
  function renderTile(column: number) {
    const photo = row.photos[column];
    if (!photo) return <View key={column} style={styles.tile} />;
    const isSelected = selection.includesAll([photo]);
    const togglePhoto = () => selection.toggleItems([photo]);
    const label = joinDetails(
      t('gallery.photoLabel', {
        number: row.startIndex + column + 1,
        date: formatDate(photo.takenAt),
      }),
      photo.caption,
      photo.taggedStudents.map(formatStudentName).join(', ')
    );
    return (
      <Tappable
        key={column}
        role={selection.isActive ? 'checkbox' : 'button'}
        aria-checked={selection.isActive ? isSelected : undefined}
        aria-label={label}
        onPress={selection.isActive ? togglePhoto : () => onOpen(photo.id)}
        onLongPress={togglePhoto}
        style={[styles.tile, computeCornerStyle(row, column)]}>
        <RemoteImage path={buildMediaPath(photo.imageKey)} style={StyleSheet.absoluteFill} />
        <TagMarks students={photo.taggedStudents} />
        {selection.isActive && <SelectionMark isSelected={isSelected} />}
      </Tappable>
    );
  }

  return (
    <View style={[styles.row, row.followingCount === 0 && styles.lastRow]}>
      {Array.from({ length: GRID_COLUMN_COUNT }, (_, column) => renderTile(column))}
    </View>
  );
}

function TagMarks({ students }: { students: Photo['taggedStudents'] }) {
  const hiddenCount = students.length - MAX_MARK_COUNT;
  return (
    <View style={styles.marks}>
      {students.slice(0, MAX_MARK_COUNT).map((student) => (
        <StudentPortrait key={student.id} student={student} size={MARK_SIZE} />
      ))}
      {hiddenCount > 0 && <Tag tone="navy" label={`+${hiddenCount}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  lastRow: { paddingBottom: spacing.sm },
  tile: { flex: 1, aspectRatio: 1, overflow: 'hidden' },
  marks: {
    position: 'absolute',
    left: spacing.xs + spacing.xxs,
    bottom: spacing.xs + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
