import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { FormTextField } from '../../components/forms/FormTextField';
import { buildTextSchema } from '../../components/forms/schemas';
import { SheetFormFooter } from '../../components/forms/SheetFormFooter';
import { useDraftForm } from '../../components/forms/useDraftForm';
import type { AttachmentDraft } from '../../components/media/useAttachmentDraft';
import { ChoiceChip, FieldFrame, ModalSheet, Row } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatStudentName } from '../../locales/names';
import type { Attachment } from '../../offline/attachments';
import { createDocument, type DocumentType } from '../../services/documents';
import { fieldLimits } from '../../services/generated/limits';
import type { Student } from '../../services/students';
import { DOCUMENT_TYPES } from './documentTypes';
import { PickedFileCard } from './PickedFileCard';

const TITLE_LIMITS = fieldLimits.DocumentInput.title;

interface UploadValues {
  type: DocumentType;
  title: string;
}

const uploadSchema: yup.ObjectSchema<UploadValues> = yup.object({
  type: yup.mixed<DocumentType>().required(),
  title: buildTextSchema(TITLE_LIMITS),
});

interface UploadSheetProps {
  student: Student;
  draftKey: string;
  files: AttachmentDraft;
  attachment: Attachment;
  onChangeFile: () => void;
  onClose: () => void;
}

export function UploadSheet(props: UploadSheetProps) {
  const { student, draftKey, files, attachment, onChangeFile, onClose } = props;
  const { t } = useTranslation();
  const { form, clearDraft, getIdempotencyKey } = useDraftForm<UploadValues>({
    draftKey,
    schema: uploadSchema,
    defaultValues: { type: 'other', title: '' },
  });
  const typeField = useController({ control: form.control, name: 'type' }).field;

  const suggestTitle = (type: DocumentType) =>
    type === 'other' ? '' : t(`documents.types.${type}`);

  /** The type's name serves as the title until the user writes another. */
  function changeType(type: DocumentType) {
    if (['', suggestTitle(typeField.value)].includes(form.getValues('title')))
      form.setValue('title', suggestTitle(type), { shouldValidate: form.formState.isSubmitted });
    typeField.onChange(type);
  }

  function closeForm() {
    clearDraft();
    files.discardAll();
    onClose();
  }

  const saving = useApiMutation({
    send: (values: UploadValues) =>
      files.sendWithKeys(([fileKey = '']) =>
        createDocument(
          { ...values, fileKey, studentId: student.id },
          { idempotencyKey: getIdempotencyKey() }
        )
      ),
    refreshes: ['document'],
    successMessage: t('documents.uploaded'),
    onSuccess: closeForm,
  });

  const submitForm = form.handleSubmit((values) => saving.mutate(values));

  const footer = (
    <SheetFormFooter
      submitLabel={t('documents.submit')}
      isSaving={saving.isPending}
      onSubmit={submitForm}
      onDiscard={closeForm}
    />
  );

  return (
    <ModalSheet
      isOpen
      title={t('documents.uploadTitle', { name: formatStudentName(student) })}
      onClose={onClose}
      footer={footer}>
      <PickedFileCard
        attachment={attachment}
        isLocked={saving.isPending}
        onChange={onChangeFile}
        onRetry={() => files.startUpload(attachment)}
      />
      <FieldFrame label={t('documents.typeField')}>
        <Row wrap role="radiogroup" aria-label={t('documents.typeField')}>
          {DOCUMENT_TYPES.map((type) => (
            <ChoiceChip
              key={type}
              isOnCard
              role="radio"
              label={t(`documents.types.${type}`)}
              isSelected={type === typeField.value}
              onPress={() => changeType(type)}
            />
          ))}
        </Row>
      </FieldFrame>
      <FormTextField
        control={form.control}
        name="title"
        label={t('documents.titleField')}
        placeholder={t('documents.titleHint')}
        limits={TITLE_LIMITS}
        returnKeyType="done"
      />
    </ModalSheet>
  );
}
