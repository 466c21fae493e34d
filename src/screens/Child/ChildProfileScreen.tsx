import { useTranslation } from 'react-i18next';

import { ScrollLayout } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRecordOpening } from '../../hooks/useReadState';
import { useStudent } from '../../hooks/useStudents';
import type { ScreenProps } from '../../navigation/stack';
import { refreshTopics } from '../../offline/queryCache';
import { fetchHealthNote } from '../../services/healthNotes';
import { ChildIdentityCard } from './ChildIdentityCard';
import { HealthNoteCard } from './HealthNoteCard';
import { PhotoConsentCard } from './PhotoConsentCard';
import { RecordExportCard } from './RecordExportCard';

export function ChildProfileScreen({ route }: ScreenProps<'ChildProfile'>) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const isParent = useCurrentUser().role === 'parent';
  const { data: student, error, dataUpdatedAt, errorUpdatedAt } = useStudent(studentId);
  const noteQuery = useApiQuery({
    queryKey: ['health-note', studentId],
    fetchData: () => fetchHealthNote(studentId),
    refreshOn: ['student', 'session'],
  });
  useRecordOpening(noteQuery.data && { targetType: 'student', targetId: studentId });

  // The banners describe the health note, since an outdated one matters most. A pull reloads all cards.
  const query = {
    data: student,
    error: error ?? (noteQuery.data && noteQuery.error),
    dataUpdatedAt: noteQuery.dataUpdatedAt || dataUpdatedAt,
    errorUpdatedAt,
    refetch: () => refreshTopics(['student']),
  };
  return (
    <ScrollLayout title={t('child.title')} query={query}>
      {student && (
        <>
          <ChildIdentityCard student={student} />
          <HealthNoteCard query={noteQuery} isEnded={student.session.phase === 'ended'} />
          <PhotoConsentCard student={student} />
          {isParent && <RecordExportCard student={student} />}
        </>
      )}
    </ScrollLayout>
  );
}
