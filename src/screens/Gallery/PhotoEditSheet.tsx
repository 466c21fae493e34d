import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { SheetFormFooter } from '../../components/forms/SheetFormFooter';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { RemoteImage } from '../../components/media/RemoteImage';
import { MessageBanner, ModalSheet, PickerField } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServerNow } from '../../hooks/useServerNow';
import { formatStudentName } from '../../locales/names';
import { canChangePhoto } from '../../rules/photoPermissions';
import { applyTagChanges, computeTagChanges, isPhotoRestricted } from '../../rules/photoTags';
import { buildMediaPath } from '../../services/media';
import { editPhoto, type Photo } from '../../services/photos';
import { buildPhotoEditSchema, CAPTION_LIMITS, type PhotoEditValues } from './photoForms';
import { useSessionStudents } from './queries';
import { TagPickerSheet } from './TagPickerSheet';

/** Edits a photo's tags, and its caption within the edit window. */
export function PhotoEditSheet({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const { t } = useTranslation();
  const canEditCaption = canChangePhoto(useCurrentUser(), photo, useServerNow());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const storedIds = photo.taggedStudents.map(({ id }) => id);
  // Tags decide who sees the photo, so the draft holds only the changes and never undoes a colleague's.
  const { form, clearDraft } = useDraftForm<PhotoEditValues>({
    draftKey: `photo-edit:${photo.id}`,
    isEdit: true,
    schema: buildPhotoEditSchema(storedIds),
    defaultValues: { caption: photo.caption ?? '', tagChanges: { addedIds: [], removedIds: [] } },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'tagChanges' });
  const studentIds = applyTagChanges(storedIds, field.value);
  const hasTagChanges = field.value.addedIds.length + field.value.removedIds.length > 0;
  const tagged = useSessionStudents(photo.sessionId).filter(({ id }) => studentIds.includes(id));

  function closeForm() {
    clearDraft();
    onClose();
  }

  const saving = useApiMutation({
    send: ({ caption }: PhotoEditValues) =>
      editPhoto(photo.id, {
        ...(hasTagChanges && { studentIds, loadedStudentIds: storedIds }),
        ...(canEditCaption && { caption }),
      }),
    refreshes: ['photo'],
    successMessage: t('common.saved'),
    onSuccess: closeForm,
  });

  const footer = (
    <SheetFormFooter
      submitLabel={t('common.save')}
      isSaving={saving.isPending}
      onSubmit={form.handleSubmit((values) => saving.mutate(values))}
      onDiscard={closeForm}
    />
  );
  return (
    <ModalSheet
      isOpen
      title={canEditCaption ? t('gallery.edit') : t('gallery.editTags')}
      onClose={onClose}
      footer={footer}>
      {canEditCaption && (
        <FormTextField
          control={form.control}
          name="caption"
          label={t('gallery.caption')}
          limits={CAPTION_LIMITS}
          returnKeyType="done"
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
        selectedIds={studentIds}
        onChange={(pickedIds) => field.onChange(computeTagChanges(storedIds, pickedIds))}>
        <RemoteImage
          path={buildMediaPath(photo.imageKey)}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      </TagPickerSheet>
    </ModalSheet>
  );
}
