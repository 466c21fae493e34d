import { useTranslation } from 'react-i18next';

import { formatByteCount } from '../../components/media/formatByteCount';
import { pickPdf } from '../../components/media/pickPdf';
import type { AttachmentDraft } from '../../components/media/useAttachmentDraft';
import {
  ActionButton,
  Column,
  FieldFrame,
  IconAction,
  IconTile,
  MessageBanner,
  MeterBar,
  SummaryRow,
  Surface,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { describeError } from '../../locales/errorMessage';
import { useUploadState, type Attachment } from '../../offline/attachments';
import type { Mission } from '../../services/missions';

interface PdfAttachmentFieldProps {
  draft: AttachmentDraft;
  /** Supplies the names of the files that the mission already holds. */
  storedFiles: Mission['attachments'];
  maxCount: number;
}

export function PdfAttachmentField({ draft, storedFiles, maxCount }: PdfAttachmentFieldProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { attachments } = draft;

  async function addPdf() {
    const attachment = await pickPdf(userId);
    if (attachment) draft.addAttachment(attachment);
  }

  return (
    <Surface>
      <FieldFrame
        label={t('homeSchool.form.files')}
        counter={`${attachments.length} / ${maxCount}`}>
        {attachments.map((attachment) => (
          <PdfRow
            key={attachment.id}
            draft={draft}
            attachment={attachment}
            stored={storedFiles.find(({ key }) => key === attachment.key)}
          />
        ))}
        <ActionButton
          isCompact
          variant="secondary"
          icon="attach"
          label={t('homeSchool.form.addFile')}
          disabled={attachments.length >= maxCount}
          isBusy={draft.isPicking}
          onPress={() => draft.trackPick(addPdf())}
        />
      </FieldFrame>
    </Surface>
  );
}

interface PdfRowProps {
  draft: AttachmentDraft;
  attachment: Attachment;
  stored: Mission['attachments'][number] | undefined;
}

function PdfRow({ draft, attachment, stored }: PdfRowProps) {
  const { t } = useTranslation();
  const upload = useUploadState(attachment.id);
  const name = attachment.local?.name ?? stored?.fileName ?? t('homeSchool.form.files');
  const byteCount = (attachment.local ?? stored)?.byteCount;
  return (
    <Column>
      <SummaryRow
        leading={<IconTile icon="document-text" tone="navy" />}
        title={name}
        subtitle={byteCount === undefined ? undefined : formatByteCount(byteCount)}
        action={
          <IconAction
            variant="plain"
            icon="close"
            label={t('homeSchool.form.removeFile', { name })}
            onPress={() => draft.removeAttachment(attachment)}
          />
        }
      />
      {upload?.status === 'uploading' && (
        <MeterBar fraction={upload.fraction} label={t('media.uploading')} />
      )}
      {upload?.status === 'failed' && (
        <MessageBanner
          message={describeError(upload.error)}
          action={{ label: t('common.retry'), onPress: () => draft.startUpload(attachment) }}
        />
      )}
    </Column>
  );
}
