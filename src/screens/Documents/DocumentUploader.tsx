import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildImageSourceOptions } from '../../components/media/pickImages';
import { pickPdf } from '../../components/media/pickPdf';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import { FloatingButton, showMenu } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import type { Attachment } from '../../offline/attachments';
import type { Student } from '../../services/students';
import { UploadSheet } from './UploadSheet';

/** The Upload button, which asks for a file and then for its type and title. */
export function DocumentUploader({ student }: { student: Student }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const [isOpen, setIsOpen] = useState(false);
  const draftKey = `document:${student.id}`;
  const files = useAttachmentDraft(draftKey);
  const [attachment] = files.attachments;

  // The earlier file leaves the draft only when an accepted one takes its place.
  function replaceFile(picked: Attachment | undefined) {
    if (!picked) return;
    files.addAttachment(picked);
    if (attachment) files.removeAttachment(attachment);
    setIsOpen(true);
  }

  function chooseFile() {
    showMenu(attachment ? t('documents.changeFile') : t('documents.upload'), [
      ...buildImageSourceOptions({
        userId,
        maxCount: 1,
        onPicked: replaceFile,
        onStarted: files.trackPick,
      }),
      {
        label: t('media.choosePdf'),
        icon: 'document-attach',
        onSelect: () => pickPdf(userId).then(replaceFile),
      },
    ]);
  }

  return (
    <>
      <FloatingButton
        icon="cloud-upload-outline"
        label={attachment ? t('documents.resumeUpload') : t('documents.upload')}
        onPress={attachment ? () => setIsOpen(true) : chooseFile}
      />
      {isOpen && attachment && (
        <UploadSheet
          student={student}
          draftKey={draftKey}
          files={files}
          attachment={attachment}
          onChangeFile={chooseFile}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
