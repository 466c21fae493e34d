import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  MessageBanner,
  MeterBar,
  Row,
  showConfirmation,
  Surface,
  Typography,
} from '../../../components/ui';
import { useOngoingTask } from '../../../hooks/useOngoingTask';
import { describeError } from '../../../locales/errorMessage';
import { isRetryable } from '../../../services/apiError';
import type { Lesson } from '../../../services/lessons';
import { useRecordingUpload, type RecordingUpload } from './useRecordingUpload';

/** The button that adds or replaces a recording, and the progress of its upload. */
export function RecordingUploadPanel({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const { upload, isPicking, pickAndSendFile, sendFile, cancelUpload } = useRecordingUpload(
    lesson.id
  );
  if (isPicking) return <UploadProgress upload={undefined} onCancel={cancelUpload} />;
  if (upload && !upload.error) return <UploadProgress upload={upload} onCancel={cancelUpload} />;

  function confirmReplacement() {
    showConfirmation({
      title: t('lessons.recording.replaceTitle'),
      message: t('lessons.recording.replaceHint'),
      confirmLabel: t('lessons.recording.choose'),
      onConfirm: pickAndSendFile,
    });
  }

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
      {lesson.recordingKey ? (
        <ActionButton
          icon="cloud-upload"
          variant="secondary"
          label={t('lessons.recording.replace')}
          onPress={confirmReplacement}
        />
      ) : (
        <ActionButton
          icon="cloud-upload"
          label={t('lessons.recording.choose')}
          onPress={pickAndSendFile}
        />
      )}
    </>
  );
}

interface UploadProgressProps {
  /** Absent while the picker prepares the file. */
  upload: RecordingUpload | undefined;
  onCancel: () => void;
}

function UploadProgress({ upload, onCancel }: UploadProgressProps) {
  const { t } = useTranslation();
  const stopQuestion = {
    title: t('lessons.recording.stopTitle'),
    message: t('lessons.recording.stopHint'),
    confirmLabel: t('lessons.recording.stop'),
  };
  useOngoingTask(stopQuestion);
  if (!upload)
    return <ActionButton isBusy label={t('lessons.recording.preparing')} onPress={onCancel} />;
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
        onPress={() =>
          showConfirmation({ ...stopQuestion, isDestructive: true, onConfirm: onCancel })
        }
      />
    </Surface>
  );
}

const styles = StyleSheet.create({ fileName: { flexShrink: 1 } });
