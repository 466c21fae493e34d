import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { ActionButton, MessageBanner, ModalSheet, PickerField } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServerNow } from '../../hooks/useServerNow';
import { formatStudentName } from '../../locales/names';
import { canChangePhoto } from '../../rules/photoPermissions';
import { isPhotoRestricted } from '../../rules/photoTags';
import { editPhoto, type Photo } from '../../services/photos';
import { CAPTION_LIMITS, photoEditSchema } from './photoForms';
import { useSessionStudents } from './queries';
import { TagPickerSheet } from './TagPickerSheet';

/** Edits a photo's tags, and its caption within the edit window. */
export function PhotoEditSheet({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const { t } = useTranslation();
  const canEditCaption = canChangePhoto(useCurrentUser(), photo, useServerNow());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, clearDraft } = useDraftForm({
    draftKey: `photo-edit:${photo.id}`,
    schema: photoEditSchema,
    defaultValues: { caption: photo.caption ?? '', studentIds: [] },
    // Tags decide who sees the photo, so an old draft must not undo a colleague's.
    overrides: { studentIds: photo.taggedStudents.map(({ id }) => id) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'studentIds' });
  const tagged = useSessionStudents(photo.sessionId).filter(({ id }) => field.value.includes(id));
  const saving = useApiMutation({
    send: ({ caption, studentIds }: { caption: string; studentIds: string[] }) =>
      editPhoto(photo.id, { studentIds, ...(canEditCaption && { caption }) }),
    refreshes: ['photo'],
    successMessage: t('common.saved'),
    onSuccess() {
      clearDraft();
      onClose();
    },
  });

  const saveButton = (
    <ActionButton
      label={t('common.save')}
      isBusy={saving.isPending}
      onPress={form.handleSubmit((values) => saving.mutate(values))}
    />
  );
  return (
    <ModalSheet
      isOpen
      title={canEditCaption ? t('gallery.edit') : t('gallery.editTags')}
      onClose={onClose}
      footer={saveButton}>
      {canEditCaption && (
        <FormTextField
          control={form.control}
          name="caption"
          label={t('gallery.caption')}
          limits={CAPTION_LIMITS}
        />
      )}
      <PickerField
        label={t('gallery.tags.label')}
        valueText={tagged.map(formatStudentName).join(', ') || t('gallery.tags.none')}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPhotoRestricted(tagged) ? (
        <MessageBanner tone="amber" icon="lock-closed" message={t('gallery.tags.restricted')} />
      ) : (
        <MessageBanner tone="navy" icon="people" message={t('gallery.tags.unrestricted')} />
      )}
      <TagPickerSheet
        sessionId={photo.sessionId}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={field.value}
        onChange={field.onChange}
      />
    </ModalSheet>
  );
}
