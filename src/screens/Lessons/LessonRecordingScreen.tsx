import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmDeletion } from '../../components/feedback';
import {
  ActionButton,
  EmptyPlaceholder,
  IconAction,
  MessageBanner,
  MeterBar,
  Row,
  ScrollLayout,
  Surface,
  Typography,
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { describeError } from '../../locales/errorMessage';
import type { ScreenProps } from '../../navigation/stack';
import { getAdapters } from '../../platform/adapters';
import { isRetryable } from '../../services/apiError';
import { buildApiUrl, buildAuthHeaders } from '../../services/client';
import { MAX_RECORDING_BYTES, removeRecording, type Lesson } from '../../services/lessons';
import { buildMediaPath, MEGABYTE } from '../../services/media';
import { palette, radii } from '../../theme/tokens';
import { LessonSummary } from './LessonSummary';
import { useLesson } from './queries';
import { useOngoingTask } from './useOngoingTask';
import { useRecordingUpload, type RecordingUpload } from './useRecordingUpload';

const MAX_RECORDING_GIGABYTES = MAX_RECORDING_BYTES / MEGABYTE / 1024;

export function LessonRecordingScreen({ route }: ScreenProps<'LessonRecording'>) {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  const query = useLesson(lessonId);
  const lesson = query.data;
  const removal = useApiMutation({
    send: () => removeRecording(lessonId),
    refreshes: ['lesson'],
    successMessage: t('common.deleted'),
  });
  const removeButton = lesson?.canRemoveRecording && (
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

  return (
    <ScrollLayout title={t('lessons.recording.title')} trailing={removeButton} query={query}>
      {lesson?.recordingKey ? (
        <Playback key={lesson.recordingKey} recordingKey={lesson.recordingKey} />
      ) : (
        <EmptyPlaceholder
          icon="film"
          tone="blue"
          title={t('lessons.recording.emptyTitle')}
          hint={t('lessons.recording.emptyHint')}
        />
      )}
      {lesson && <LessonSummary lesson={lesson} />}
      {lesson?.canAttachRecording && <UploadPanel lesson={lesson} />}
    </ScrollLayout>
  );
}

function Playback({ recordingKey }: { recordingKey: string }) {
  const { t } = useTranslation();
  const { RecordingPlayer } = getAdapters().calls;
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyPlaceholder
        icon="alert-circle"
        tone="red"
        title={t('lessons.recording.playbackFailed')}
        hint={t('lessons.recording.playbackFailedHint')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.player}>
      {isFocused && (
        <RecordingPlayer
          url={buildApiUrl(buildMediaPath(recordingKey))}
          headers={buildAuthHeaders()}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

function UploadPanel({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const { upload, isPicking, pickAndSendFile, sendFile, cancelUpload } = useRecordingUpload(
    lesson.id
  );
  if (upload && !upload.error) return <UploadProgress upload={upload} onCancel={cancelUpload} />;
  return (
    <>
      {upload && (
        <MessageBanner
          message={describeError(upload.error)}
          action={
            isRetryable(upload.error)
              ? { label: t('common.retry'), onPress: () => sendFile(upload.file) }
              : undefined
          }
        />
      )}
      <ActionButton
        icon="cloud-upload"
        variant={lesson.recordingKey ? 'secondary' : 'primary'}
        label={lesson.recordingKey ? t('lessons.recording.replace') : t('lessons.recording.choose')}
        isBusy={isPicking}
        onPress={pickAndSendFile}
      />
      <Typography variant="small" color="muted" align="center">
        {t('lessons.recording.limit', { gigabytes: MAX_RECORDING_GIGABYTES })}
      </Typography>
    </>
  );
}

function UploadProgress({ upload, onCancel }: { upload: RecordingUpload; onCancel: () => void }) {
  const { t } = useTranslation();
  useOngoingTask({
    title: t('lessons.recording.stopTitle'),
    message: t('lessons.recording.stopHint'),
    confirmLabel: t('lessons.recording.stop'),
  });
  return (
    <Surface>
      <Row spread>
        <Typography variant="label" numberOfLines={1} style={styles.fileName}>
          {upload.file.name}
        </Typography>
        <Typography variant="label" color="navy">
          {t('lessons.recording.percent', { percent: Math.floor(upload.fraction * 100) })}
        </Typography>
      </Row>
      <MeterBar fraction={upload.fraction} label={t('media.uploading')} />
      <ActionButton
        isCompact
        variant="secondary"
        label={t('lessons.recording.stop')}
        onPress={onCancel}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  player: {
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.viewer,
  },
  fileName: { flexShrink: 1 },
});
