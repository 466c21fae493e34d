import { useTranslation } from 'react-i18next';

import { EditFormLayout } from '../../components/forms/EditFormLayout';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import { ScrollLayout } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/stack';
import { createStoredAttachment } from '../../offline/attachments';
import { editThread, type Thread } from '../../services/threads';
import { useThread } from './queries';
import { ThreadContentFields } from './ThreadContentFields';
import { threadSchema, type ThreadValues } from './threadForm';

export function EditThreadScreen({ route }: ScreenProps<'EditThread'>) {
  const { t } = useTranslation();
  const query = useThread(route.params.threadId);
  return query.data ? (
    <EditThreadForm thread={query.data} />
  ) : (
    <ScrollLayout title={t('questions.editTitle')} query={query} />
  );
}

function EditThreadForm({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const draftKey = `thread-edit:${thread.id}`;
  const { form, clearDraft } = useDraftForm<ThreadValues>({
    draftKey,
    isEdit: true,
    schema: threadSchema,
    defaultValues: {
      studentId: thread.studentId,
      category: thread.category,
      title: thread.title,
      body: thread.body,
    },
  });
  const images = useAttachmentDraft(
    draftKey,
    thread.imageKey ? [createStoredAttachment(thread.imageKey)] : []
  );

  function closeForm() {
    clearDraft();
    images.discardAll();
    closeScreen();
  }

  const saving = useApiMutation({
    send: ({ category, title, body }: ThreadValues) =>
      images.sendWithKeys(([imageKey]) =>
        editThread(thread.id, { category, title, body, imageKey })
      ),
    refreshes: ['thread'],
    successMessage: t('common.saved'),
    onSuccess: closeForm,
  });

  return (
    <EditFormLayout
      title={t('questions.editTitle')}
      isSaving={saving.isPending}
      onSave={form.handleSubmit((values) => saving.mutate(values))}
      onDiscard={closeForm}>
      <ThreadContentFields control={form.control} images={images} />
    </EditFormLayout>
  );
}
