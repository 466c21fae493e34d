import { useTranslation } from 'react-i18next';

import type { AttachmentDraft } from '../../components/media/useAttachmentDraft';
import { Column, MessageBanner, MeterBar, Typography } from '../../components/ui';
import { describeError } from '../../locales/errorMessage';
import { useUploadErrors } from '../../offline/attachments';
import { isRetryable } from '../../services/apiError';
import type { useBatchPublisher } from './useBatchPublisher';

interface UploadStatusProps {
  images: AttachmentDraft;
  publisher: ReturnType<typeof useBatchPublisher>;
}

/** The progress and the failures of a whole draft. It stays in view above the main action. */
export function UploadStatus({ images, publisher }: UploadStatusProps) {
  const { t } = useTranslation();
  const { attachments } = images;
  const errors = useUploadErrors(attachments);
  if (publisher.isUnconfirmed) return <MessageBanner message={t('gallery.upload.unconfirmed')} />;

  const refusal = errors.find((error) => !isRetryable(error));
  const unfinished = attachments.filter(({ key }) => !key);
  const progress = { done: attachments.length - unfinished.length, count: attachments.length };
  const progressText = t('gallery.upload.progress', progress);
  return (
    <>
      {publisher.hasRemainder && (
        <MessageBanner tone="navy" icon="albums" message={t('gallery.upload.remainderHint')} />
      )}
      {errors.length > 0 && (
        <MessageBanner
          message={
            refusal ? describeError(refusal) : t('media.uploadFailed', { count: errors.length })
          }
          action={{
            label: t('gallery.upload.retryAll'),
            onPress: () => unfinished.forEach(images.startUpload),
          }}
        />
      )}
      {unfinished.length > errors.length && (
        <Column gap="xs">
          <Typography variant="smallLabel" color="muted">
            {progressText}
          </Typography>
          <MeterBar fraction={progress.done / progress.count} label={progressText} />
        </Column>
      )}
    </>
  );
}
