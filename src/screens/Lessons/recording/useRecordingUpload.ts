import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailure, showSuccess } from '../../../components/feedback';
import { refreshTopics } from '../../../offline/queryCache';
import { getAdapters, type SourceFile } from '../../../platform/adapters';
import { attachRecording, MAX_RECORDING_BYTES } from '../../../services/lessons';
import { assertFileSize } from '../../../services/media';

export interface RecordingUpload {
  file: SourceFile;
  fraction: number;
  /** Present after a failure, which keeps `file` for a retry. */
  error?: unknown;
}

export function useRecordingUpload(lessonId: string) {
  const { t } = useTranslation();
  const [upload, setUpload] = useState<RecordingUpload>();
  const [isPicking, setIsPicking] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);
  const cancelUpload = () => controllerRef.current?.abort();
  useEffect(() => () => controllerRef.current?.abort(), []);

  function createSignal() {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function sendFile(file: SourceFile) {
    const signal = createSignal();
    setUpload({ file, fraction: 0 });
    try {
      assertFileSize(file, MAX_RECORDING_BYTES);
      await attachRecording(lessonId, file, {
        signal,
        // A throttled progress event can arrive after the upload has settled.
        onProgress: (fraction) => setUpload((current) => current && { ...current, fraction }),
      });
      await refreshTopics(['lesson']);
      showSuccess(t('lessons.recording.uploaded'));
      setUpload(undefined);
    } catch (error) {
      setUpload(signal.aborted ? undefined : { file, fraction: 0, error });
    }
  }

  // iOS converts the video before the picker returns, which can take minutes.
  async function pickAndSendFile() {
    const signal = createSignal();
    setIsPicking(true);
    const file = await getAdapters().picker.pickVideo().catch(showFailure);
    setIsPicking(false);
    if (file && !signal.aborted) await sendFile(file);
  }

  return { upload, isPicking, pickAndSendFile, sendFile, cancelUpload };
}
