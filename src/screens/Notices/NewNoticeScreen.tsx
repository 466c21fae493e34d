import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { useDraftForm } from '../../components/forms/useDraftForm';
import {
  ActionButton,
  FormLayout,
  PickerField,
  RowGroup,
  ScrollLayout,
  Surface,
  ToggleRow,
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSessions } from '../../hooks/useSessions';
import type { ScreenProps } from '../../navigation/stack';
import { createNotice } from '../../services/notices';
import type { Session } from '../../services/students';
import { NoticeContentFields } from './NoticeContentFields';
import { noticeSchema, type NoticeValues } from './noticeForm';
import { ALL_SESSIONS, describeSessionChoice, showSessionMenu } from './sessionMenu';

export function NewNoticeScreen({ route }: ScreenProps<'NewNotice'>) {
  const { t } = useTranslation();
  const { query, items } = useSessions();
  return query.data ? (
    <NewNoticeForm sessions={items} sessionId={route.params?.sessionId} />
  ) : (
    <ScrollLayout title={t('notices.newNotice')} query={query} />
  );
}

function NewNoticeForm({ sessions, sessionId }: { sessions: Session[]; sessionId?: string }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { form, clearDraft, getIdempotencyKey } = useDraftForm<NoticeValues>({
    draftKey: 'notice',
    schema: noticeSchema,
    defaultValues: { audience: sessionId ?? '', title: '', body: '', pinned: false, urgent: false },
  });
  const { control } = form;
  const audience = useController({ control, name: 'audience' });
  const pinnedField = useController({ control, name: 'pinned' }).field;
  const urgentField = useController({ control, name: 'urgent' }).field;

  function closeForm() {
    clearDraft();
    closeScreen();
  }

  const posting = useApiMutation({
    send: ({ audience: choice, ...input }: NoticeValues) =>
      createNotice(
        { ...input, sessionId: choice === ALL_SESSIONS ? undefined : choice },
        { idempotencyKey: getIdempotencyKey() }
      ),
    refreshes: ['notice'],
    successMessage: t('notices.posted'),
    onSuccess: closeForm,
  });

  return (
    <FormLayout
      title={t('notices.newNotice')}
      trailing={<DiscardDraftButton onDiscard={closeForm} />}
      footer={
        <ActionButton
          label={urgentField.value ? t('notices.submitUrgent') : t('notices.submit')}
          isBusy={posting.isPending}
          onPress={form.handleSubmit((values) => posting.mutate(values))}
        />
      }>
      <Surface>
        <PickerField
          label={t('notices.audience')}
          valueText={describeSessionChoice(sessions, audience.field.value) ?? t('common.choose')}
          hint={t('notices.fixedFieldsHint')}
          error={audience.fieldState.error?.message}
          onPress={() =>
            showSessionMenu(
              t('notices.audience'),
              sessions,
              audience.field.value,
              audience.field.onChange
            )
          }
        />
      </Surface>
      <NoticeContentFields control={control} />
      <RowGroup>
        <ToggleRow
          title={t('notices.pin')}
          value={pinnedField.value}
          onChange={pinnedField.onChange}
        />
        <ToggleRow
          title={t('notices.markUrgent')}
          subtitle={t('updates.markUrgentHint')}
          value={urgentField.value}
          onChange={urgentField.onChange}
        />
      </RowGroup>
    </FormLayout>
  );
}
