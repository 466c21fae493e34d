import { useNavigation } from '@react-navigation/native';
import { useController, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showErrorMessage, showFailure, showSuccess } from '../../components/feedback';
import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import {
  ActionButton,
  EmptyPlaceholder,
  FormLayout,
  MessageBanner,
  RowGroup,
  ScrollLayout,
  SegmentedControl,
  ToggleRow,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStudents } from '../../hooks/useStudents';
import type { ScreenProps } from '../../navigation/stack';
import { useIsOffline } from '../../offline/connection';
import { enqueueRequest } from '../../offline/outbox';
import { canPostUpdate } from '../../rules/roles';
import { acceptsUpdates } from '../../rules/sessionProgress';
import type { Student } from '../../services/students';
import { PostContentFields } from './PostContentFields';
import { buildPostInput, type PostValues } from './postForm';
import { RecipientFields } from './RecipientFields';
import { UPDATE_KINDS } from './structuredFields';
import { useNewPostDraft } from './useNewPostDraft';

export function NewPostScreen({ route }: ScreenProps<'NewPost'>) {
  const { t } = useTranslation();
  const { query, items } = useStudents();
  const students = items.filter((student) => acceptsUpdates(student.session));
  if (students.length > 0) return <NewPostForm students={students} {...route.params} />;
  return (
    <ScrollLayout title={t('updates.newPost')} query={query}>
      <EmptyPlaceholder
        icon="people"
        title={t('updates.noRecipientsTitle')}
        hint={t('updates.noRecipientsHint')}
      />
    </ScrollLayout>
  );
}

/** The recipient fields take no focus, and may be scrolled out of view. */
function reportRecipientError({ studentIds, extraSentences }: FieldErrors<PostValues>) {
  const message = studentIds?.message ?? extraSentences?.message;
  if (typeof message === 'string') showErrorMessage(message);
}

function NewPostForm({
  students,
  kind,
  studentIds = [],
}: { students: Student[] } & ScreenProps<'NewPost'>['route']['params']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { role } = useCurrentUser();
  const isOffline = useIsOffline();
  const kinds = UPDATE_KINDS.filter((candidate) => canPostUpdate(role, candidate));
  const { form, images, clearDraft, recipientIds, requestedIds, didDraftReplaceRecipients } =
    useNewPostDraft(kind ?? (kinds.includes('life') ? 'life' : 'academic'), studentIds, students);
  const { control } = form;
  const kindField = useController({ control, name: 'kind' }).field;
  const urgentField = useController({ control, name: 'urgent' }).field;
  const recipientCount = recipientIds.length;

  async function queuePost(values: PostValues) {
    await images.moveToOutbox((attachments) =>
      enqueueRequest({ kind: 'post', input: buildPostInput(values) }, attachments)
    );
    clearDraft();
    showSuccess(isOffline ? t('updates.queuedOffline') : t('updates.queued'));
    // Only the feed passes `kind`. It returns to the tab that holds the new post.
    if (kind && navigation.isFocused())
      navigation.navigate(
        'Tabs',
        { screen: 'Updates', params: { kind: values.kind } },
        { pop: true }
      );
    else closeScreen();
  }

  function discardPost() {
    clearDraft();
    images.discardAll();
    closeScreen();
  }

  const submitButton = (
    <ActionButton
      label={
        recipientCount > 0
          ? t('updates.submit', { count: recipientCount })
          : t('updates.submitEmpty')
      }
      isBusy={form.formState.isSubmitting}
      onPress={() => form.handleSubmit(queuePost, reportRecipientError)().catch(showFailure)}
    />
  );
  return (
    <FormLayout
      title={t('updates.newPost')}
      trailing={<DiscardDraftButton onDiscard={discardPost} />}
      footer={submitButton}>
      {didDraftReplaceRecipients && (
        <MessageBanner
          tone="amber"
          icon="document-text"
          message={t('updates.draftRecipientsKept')}
          action={{
            label: t('updates.useRequestedRecipients', { count: requestedIds.length }),
            onPress: () => form.setValue('studentIds', requestedIds),
          }}
        />
      )}
      {kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map((value) => ({ value, label: t(`common.sections.${value}`) }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      <RecipientFields control={control} students={students} />
      <PostContentFields control={control} images={images} />
      <RowGroup>
        <ToggleRow
          title={t('updates.markUrgent')}
          subtitle={t('updates.markUrgentHint')}
          value={urgentField.value}
          onChange={urgentField.onChange}
        />
      </RowGroup>
    </FormLayout>
  );
}
