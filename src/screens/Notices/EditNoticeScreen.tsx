import { useTranslation } from 'react-i18next';

import { EditFormLayout } from '../../components/forms/EditFormLayout';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { MessageBanner, ScrollLayout } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/stack';
import { editNotice, type Notice } from '../../services/notices';
import { NoticeContentFields } from './NoticeContentFields';
import { noticeSchema, type NoticeValues } from './noticeForm';
import { useNotice } from './queries';
import { ALL_SESSIONS } from './sessionMenu';

export function EditNoticeScreen({ route }: ScreenProps<'EditNotice'>) {
  const { t } = useTranslation();
  const query = useNotice(route.params.noticeId);
  return query.data ? (
    <EditNoticeForm notice={query.data} />
  ) : (
    <ScrollLayout title={t('notices.editNotice')} query={query} />
  );
}

function EditNoticeForm({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { id, sessionId, title, body, pinned, urgent } = notice;
  const { form, clearDraft } = useDraftForm<NoticeValues>({
    draftKey: `notice-edit:${id}`,
    isEdit: true,
    schema: noticeSchema,
    defaultValues: { audience: sessionId ?? ALL_SESSIONS, title, body, pinned, urgent },
  });

  function closeForm() {
    clearDraft();
    closeScreen();
  }

  const saving = useApiMutation({
    send: (values: NoticeValues) => editNotice(id, { title: values.title, body: values.body }),
    refreshes: ['notice'],
    successMessage: t('common.saved'),
    onSuccess: closeForm,
  });

  return (
    <EditFormLayout
      title={t('notices.editNotice')}
      isSaving={saving.isPending}
      onSave={form.handleSubmit((values) => saving.mutate(values))}
      onDiscard={closeForm}>
      <NoticeContentFields control={form.control} />
      <MessageBanner tone="navy" icon="information-circle" message={t('notices.editHint')} />
    </EditFormLayout>
  );
}
