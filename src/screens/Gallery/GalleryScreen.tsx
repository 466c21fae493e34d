import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { StudentGate } from '../../components/students/StudentGate';
import { ActionButton, FloatingButton, ListLayout, PagedList } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useMarkSectionRead } from '../../hooks/useReadState';
import { formatFamiliarName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { buildGridItems, type GridHeading, type GridItem } from '../../rules/photoGrid';
import { canManagePhotos } from '../../rules/photoPermissions';
import type { Photo } from '../../services/photos';
import type { Student } from '../../services/students';
import { sectionStyles } from '../../theme/sections';
import { GalleryFilterBar, type GalleryFilter } from './GalleryFilterBar';
import { PhotoCoverageCard } from './PhotoCoverageCard';
import { PhotoDayHeading } from './PhotoDayHeading';
import { PhotoGridSkeleton } from './PhotoGridSkeleton';
import { PhotoRow } from './PhotoRow';
import { loadDayPhotos, usePhotos, type PhotoSource } from './queries';
import { SaveSelectionBar } from './SaveSelectionBar';
import { useSelection } from './useSelection';

export function GalleryScreen({ route, navigation }: ScreenProps<'Gallery'>) {
  const { t } = useTranslation();
  const { batchId, isChildOnly } = route.params ?? {};
  return (
    <StudentGate title={t('common.sections.gallery')}>
      {(student) => (
        <PhotoGrid
          key={`${student.id}:${batchId}:${isChildOnly}`}
          student={student}
          filter={{ batchId, isChildOnly }}
          onFilterChange={navigation.setParams}
        />
      )}
    </StudentGate>
  );
}

interface PhotoGridProps {
  student: Student;
  filter: GalleryFilter;
  onFilterChange: (filter: GalleryFilter) => void;
}

function PhotoGrid({ student, filter, onFilterChange }: PhotoGridProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useCurrentUser();
  const { session } = student;
  const { batchId, isChildOnly } = filter;
  const source: PhotoSource = batchId
    ? { batchId }
    : { sessionId: session.id, ...(isChildOnly && { studentId: student.id }) };
  const { query, items: photos } = usePhotos(source);
  const gridItems = useMemo(() => buildGridItems(photos), [photos]);
  const selection = useSelection(photos);
  const isWholeSession = !batchId && !isChildOnly;
  useMarkSectionRead('gallery', query.data && !batchId ? { studentId: student.id } : undefined);

  const canUpload = canManagePhotos(role, session.phase);
  const showsCoverage = role !== 'parent' && session.phase === 'camp' && isWholeSession;
  const days = query.data?.pages.flatMap((page) => page.days) ?? [];

  async function toggleDay({ date, photos: loadedPhotos }: GridHeading<Photo>) {
    const isDeselection = selection.includesAll(loadedPhotos);
    selection.toggleItems(loadedPhotos);
    if (!isDeselection) selection.addItems(await loadDayPhotos(query, date));
  }

  function renderItem(item: GridItem<Photo>) {
    if (item.kind === 'heading') {
      const day = days.find(({ date }) => date === item.date);
      return (
        <PhotoDayHeading
          heading={item}
          day={day}
          selection={selection}
          onToggleAll={() => toggleDay(item)}
        />
      );
    }
    const openPhoto = (photoId: string) => navigate('GalleryViewer', { source, photoId });
    return <PhotoRow row={item} selection={selection} onOpen={openPhoto} />;
  }

  function startUpload() {
    // A filter could hide the new photos.
    onFilterChange({ batchId: undefined, isChildOnly: undefined });
    navigate('PhotoUpload');
  }

  function describeEmptyGallery() {
    if (session.phase === 'ended') return t('gallery.emptyEndedHint');
    return canUpload ? t('gallery.emptyUploaderHint') : t('gallery.emptyHint');
  }

  const selectButton = (photos.length > 0 || selection.isActive) && (
    <ActionButton
      variant="text"
      label={selection.isActive ? t('common.cancel') : t('gallery.select')}
      onPress={selection.isActive ? selection.end : selection.start}
    />
  );
  const uploadButton = canUpload && (
    <FloatingButton
      icon="cloud-upload-outline"
      label={t('gallery.upload.title')}
      onPress={startUpload}
    />
  );
  const emptyTexts = isChildOnly
    ? {
        title: t('gallery.emptyChildTitle', { name: formatFamiliarName(student) }),
        hint: t('gallery.emptyChildHint'),
        action: {
          label: t('gallery.showAll'),
          onPress: () => onFilterChange({ isChildOnly: undefined }),
        },
      }
    : {
        title: t('gallery.emptyTitle'),
        hint: describeEmptyGallery(),
      };

  return (
    <ListLayout
      title={t('common.sections.gallery')}
      trailing={selectButton}
      query={query}
      toolbar={
        <>
          {role === 'korean_teacher' && !canUpload && <ReadOnlyBanner />}
          <GalleryFilterBar student={student} filter={filter} onChange={onFilterChange} />
        </>
      }
      overlays={selection.isActive ? <SaveSelectionBar selection={selection} /> : uploadButton}>
      <PagedList
        variant="bare"
        query={query}
        items={gridItems}
        header={
          showsCoverage && (
            <PhotoCoverageCard
              sessionId={session.id}
              onUpload={canUpload && !selection.isActive ? startUpload : undefined}
            />
          )
        }
        skeleton={<PhotoGridSkeleton />}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        empty={{ ...sectionStyles.gallery, ...emptyTexts }}
      />
    </ListLayout>
  );
}
