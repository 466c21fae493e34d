import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { describeError } from '../../locales/errorMessage';
import { useUploadErrors } from '../../offline/attachments';
import { isRetryable } from '../../services/apiError';
import { FieldFrame, MessageBanner, showMenu, Surface } from '../ui';
import { AttachmentGrid } from './AttachmentGrid';
import { buildImageSourceOptions } from './pickImages';
import type { AttachmentDraft } from './useAttachmentDraft';

interface AttachmentFieldProps {
  draft: AttachmentDraft;
  maxCount: number;
}

/** The photo card of a form. */
export function AttachmentField({ draft, maxCount }: AttachmentFieldProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { attachments } = draft;
  const errors = useUploadErrors(attachments);
  const refusal = errors.find((error) => !isRetryable(error));
  const remainingCount = maxCount - attachments.length;

  function chooseSource() {
    showMenu(
      t('media.addPhoto'),
      buildImageSourceOptions({
        userId,
        maxCount: remainingCount,
        onPicked: draft.addAttachment,
        onStarted: draft.trackPick,
      })
    );
  }

  return (
    <Surface>
      <FieldFrame label={t('media.photos')} counter={`${attachments.length} / ${maxCount}`}>
        <AttachmentGrid
          attachments={attachments}
          isAdding={draft.isPicking}
          onAdd={remainingCount > 0 ? chooseSource : undefined}
          onRemove={draft.removeAttachment}
          onRetry={draft.startUpload}
        />
      </FieldFrame>
      {errors.length > 0 && (
        <MessageBanner
          message={
            refusal ? describeError(refusal) : t('media.uploadFailed', { count: errors.length })
          }
        />
      )}
    </Surface>
  );
}
