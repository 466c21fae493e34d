import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../../components/feedback';
import { FormLayout, IconAction, ScrollLayout } from '../../../components/ui';
import { useApiMutation } from '../../../hooks/useApiMutation';
import type { ScreenProps } from '../../../navigation/stack';
import { removeRecording } from '../../../services/lessons';
import { LessonSummary } from '../LessonSummary';
import { useLesson } from '../queries';
import { RecordingUploadPanel } from './RecordingUploadPanel';
import { RecordingView } from './RecordingView';

export function LessonRecordingScreen({ route }: ScreenProps<'LessonRecording'>) {
  const { t } = useTranslation();
  const query = useLesson(route.params.lessonId);
  const lesson = query.data;
  const layoutProps = {
    title: t('lessons.recording.title'),
    trailing: lesson?.canRemoveRecording && <RemoveRecordingButton lessonId={lesson.id} />,
    query,
    children: lesson && (
      <>
        <RecordingView key={lesson.recordingKey} lesson={lesson} />
        <LessonSummary lesson={lesson} />
      </>
    ),
  };
  return lesson?.canAttachRecording ? (
    <FormLayout {...layoutProps} footer={<RecordingUploadPanel lesson={lesson} />} />
  ) : (
    <ScrollLayout {...layoutProps} />
  );
}

function RemoveRecordingButton({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation();
  const removal = useApiMutation({
    send: () => removeRecording(lessonId),
    refreshes: ['lesson'],
    successMessage: t('common.deleted'),
  });
  return (
    <IconAction
      icon="trash-outline"
      label={t('lessons.recording.remove')}
      disabled={removal.isPending}
      onPress={() =>
        confirmDeletion(
          t('lessons.recording.removeTitle'),
          t('lessons.recording.removeHint'),
          removal.mutate
        )
      }
    />
  );
}
