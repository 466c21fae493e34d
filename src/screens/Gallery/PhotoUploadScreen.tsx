import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../components/feedback';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { buildImageSourceOptions } from '../../components/media/pickImages';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { StudentGate } from '../../components/students/StudentGate';
import {
  ActionButton,
  FormLayout,
  IconTile,
  MessageBanner,
  Row,
  ScrollLayout,
  showMenu,
  Surface,
  Typography,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { Attachment } from '../../offline/attachments';
import { canManagePhotos } from '../../rules/photoPermissions';
import { findSharedTags, replaceSharedTags } from '../../rules/photoTags';
import type { Session } from '../../services/students';
import { sectionStyles } from '../../theme/sections';
import { DraftPhotoPreview } from './DraftPhotoPreview';
import { CAPTION_LIMITS, MAX_BATCH_SIZE, uploadSchema } from './photoForms';
import { TagPickerSheet } from './TagPickerSheet';
import { UploadPhotosCard } from './UploadPhotosCard';
import { UploadStatus } from './UploadStatus';
import { useBatchPublisher } from './useBatchPublisher';
import { useSelection } from './useSelection';

export function PhotoUploadScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const title = t('gallery.upload.title');
  return (
    <StudentGate title={title}>
      {({ session }) =>
        canManagePhotos(role, session.phase) ? (
          <UploadForm key={session.id} session={session} />
        ) : (
          <ScrollLayout title={title}>
            <ReadOnlyBanner />
          </ScrollLayout>
        )
      }
    </StudentGate>
  );
}

function UploadForm({ session }: { session: Session }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const userId = useCurrentUser().id;
  const draftKey = `photo-upload:${session.id}`;
  const { form, clearDraft } = useDraftForm({
    draftKey,
    schema: uploadSchema,
    defaultValues: { caption: '', takenAt: session.today, tags: {} },
  });
  const dateField = useController({ control: form.control, name: 'takenAt' }).field;
  const { field: tagsField, fieldState: tagsState } = useController({
    control: form.control,
    name: 'tags',
  });
  const images = useAttachmentDraft(draftKey);
  const { attachments, isPicking } = images;
  const publisher = useBatchPublisher(draftKey, session.id, images);
  const selection = useSelection(attachments);
  const [taggedPhotoIds, setTaggedPhotoIds] = useState<string[]>([]);
  const isLocked = publisher.isPublishing || publisher.isUnconfirmed;
  const isEmpty = attachments.length === 0 && !publisher.isUnconfirmed;
  // A photo that joins a published batch sends no alert, so only its failed photos may join it.
  const canAdd = !publisher.hasRemainder && attachments.length < MAX_BATCH_SIZE;

  function closeForm() {
    clearDraft();
    publisher.clearBatch();
    images.discardAll();
    closeScreen();
  }

  const publishing = useApiMutation({
    send: publisher.publishPhotos,
    refreshes: ['photo_batch'],
    onSuccess({ publishedCount, remainingCount }) {
      showSuccess(t('gallery.upload.published', { count: publishedCount }));
      if (remainingCount === 0) closeForm();
    },
  });

  function chooseSource() {
    const maxCount = MAX_BATCH_SIZE - attachments.length;
    showMenu(
      t('media.addPhoto'),
      buildImageSourceOptions({
        userId,
        maxCount,
        onPicked: images.addAttachment,
        onStarted: images.trackPick,
      })
    );
  }

  const startTagging = (photos: Attachment[]) => setTaggedPhotoIds(photos.map(({ id }) => id));

  function finishTagging() {
    setTaggedPhotoIds([]);
    selection.end();
  }

  function getMainActionLabel() {
    const count = attachments.length;
    if (isPicking) return t('media.preparing');
    if (publisher.isUnconfirmed) return t('gallery.upload.resend');
    if (publisher.hasRemainder) return t('gallery.upload.publishRemainder', { count });
    return isEmpty ? t('gallery.upload.choosePhotos') : t('gallery.upload.publish', { count });
  }

  const selectedCount = selection.selectedItems.length;
  const footer = selection.isActive ? (
    <ActionButton
      icon="pricetag-outline"
      label={
        selectedCount > 0
          ? t('gallery.tags.tagCount', { count: selectedCount })
          : t('gallery.tags.selectHint')
      }
      disabled={selectedCount === 0}
      onPress={() => startTagging(selection.selectedItems)}
    />
  ) : (
    <>
      {tagsState.error?.message && <MessageBanner message={tagsState.error.message} />}
      <UploadStatus images={images} publisher={publisher} />
      <ActionButton
        label={getMainActionLabel()}
        isBusy={publisher.isPublishing || isPicking}
        onPress={isEmpty ? chooseSource : form.handleSubmit((values) => publishing.mutate(values))}
      />
    </>
  );

  return (
    <FormLayout
      title={t('gallery.upload.title')}
      trailing={
        !publisher.isPublishing &&
        !selection.isActive && <DiscardDraftButton onDiscard={closeForm} />
      }
      footer={footer}
      overlays={
        <TagPickerSheet
          sessionId={session.id}
          isOpen={taggedPhotoIds.length > 0}
          onClose={finishTagging}
          selectedIds={findSharedTags(tagsField.value, taggedPhotoIds)}
          onChange={(studentIds) =>
            tagsField.onChange(replaceSharedTags(tagsField.value, taggedPhotoIds, studentIds))
          }>
          <DraftPhotoPreview photos={attachments.filter(({ id }) => taggedPhotoIds.includes(id))} />
        </TagPickerSheet>
      }>
      <Surface style={isLocked && { pointerEvents: 'none' }}>
        <Row gap="md">
          <IconTile {...sectionStyles.gallery} size={36} />
          <Typography role="heading" variant="label" color="navy" style={{ flex: 1 }}>
            {session.name}
          </Typography>
        </Row>
        <FormTextField
          control={form.control}
          name="caption"
          label={t('gallery.caption')}
          placeholder={t('gallery.upload.captionHint')}
          limits={CAPTION_LIMITS}
          readOnly={isLocked}
          returnKeyType="done"
        />
        <DateTimeField
          mode="date"
          label={t('gallery.upload.date')}
          maximum={session.today}
          value={dateField.value}
          onChange={(date) => !isLocked && dateField.onChange(date)}
        />
      </Surface>
      <UploadPhotosCard
        sessionId={session.id}
        images={images}
        tags={tagsField.value}
        selection={selection}
        isLocked={isLocked}
        onAdd={canAdd ? chooseSource : undefined}
        onTag={(photo) => startTagging([photo])}
      />
    </FormLayout>
  );
}
