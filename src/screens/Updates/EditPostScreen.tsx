import { useTranslation } from 'react-i18next';

import { EditFormLayout } from '../../components/forms/EditFormLayout';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { RowGroup, ScrollLayout, SummaryRow } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { formatDayAndTime, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { createStoredAttachment } from '../../offline/attachments';
import { editUpdate, type Update } from '../../services/updates';
import { PostContentFields } from './PostContentFields';
import { buildUpdateContent, EMPTY_POST, postSchema, type PostValues } from './postForm';
import { useUpdate } from './queries';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>) {
  const { t } = useTranslation();
  const query = useUpdate(route.params.updateId);
  return query.data ? (
    <EditPostForm update={query.data} />
  ) : (
    <ScrollLayout title={t('updates.editPost')} query={query} />
  );
}

function EditPostForm({ update }: { update: Update }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { id, kind, studentId, body, wellbeing, ratings, imageKeys } = update;
  const draftKey = `post-edit:${id}`;
  const defaultValues = { ...EMPTY_POST, kind, studentIds: [studentId], body, wellbeing, ratings };
  const { form, clearDraft } = useDraftForm({
    draftKey,
    schema: postSchema,
    defaultValues,
    isEdit: true,
  });
  const images = useAttachmentDraft(draftKey, imageKeys.map(createStoredAttachment));

  function closeForm() {
    clearDraft();
    images.discardAll();
    closeScreen();
  }

  const saving = useApiMutation({
    send: (values: PostValues) =>
      images.sendWithKeys((keys) =>
        editUpdate(id, { ...buildUpdateContent(values), imageKeys: keys })
      ),
    refreshes: ['update'],
    successMessage: t('common.saved'),
    onSuccess: closeForm,
  });

  return (
    <EditFormLayout
      title={t('updates.editPost')}
      isSaving={saving.isPending}
      onSave={form.handleSubmit((values) => saving.mutate(values))}
      onDiscard={closeForm}>
      <RowGroup>
        <SummaryRow
          leading={<StudentPortrait student={update.student} />}
          title={formatStudentName(update.student)}
          subtitle={joinDetails(t(`updates.kinds.${kind}`), formatDayAndTime(update.createdAt))}
        />
      </RowGroup>
      <PostContentFields control={form.control} images={images} />
    </EditFormLayout>
  );
}
