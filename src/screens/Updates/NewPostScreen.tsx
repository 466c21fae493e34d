import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showFailure, showSuccess } from '../../components/feedback';
import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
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
import { useStudents } from '../../hooks/useStudents';
import type { ScreenProps } from '../../navigation/stack';
import { useIsOffline } from '../../offline/connection';
import { readDraft } from '../../offline/drafts';
import { enqueueRequest } from '../../offline/outbox';
import { canPostUpdate } from '../../rules/roles';
import { acceptsUpdates } from '../../rules/sessionProgress';
import type { Student } from '../../services/students';
import { PostContentFields } from './PostContentFields';
import { buildPostInput, EMPTY_POST, postSchema, type PostValues } from './postForm';
import { RecipientFields } from './RecipientFields';
import { UPDATE_KINDS } from './structuredFields';

export function NewPostScreen({ route }: ScreenProps<'NewPost'>) {
  const { t } = useTranslation();
  const { query, items } = useStudents();
  const students = items.filter((student) => acceptsUpdates(student.session));
  if (students.length > 0) return <NewPostForm students={students} {...route.params} />;
  return (
    <ScrollLayout title={t('updates.newPost')} query={query}>
      <EmptyPlaceholder
        icon="people"
        title={t('common.students.noneTitle')}
        hint={t('updates.noRecipients')}
      />
    </ScrollLayout>
  );
}

/** Returns the recipients of a draft that has content, which must not reach other families unnoticed. */
function readDraftRecipientIds(draftKey: string, hasImages: boolean) {
  const draft = readDraft<PostValues>(draftKey);
  const hasContent = hasImages || Boolean(draft?.body);
  return hasContent && draft?.studentIds.length ? draft.studentIds : undefined;
}

function NewPostForm({
  students,
  kind,
  studentIds = [],
}: { students: Student[] } & ScreenProps<'NewPost'>['route']['params']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isOffline = useIsOffline();
  const kinds = UPDATE_KINDS.filter((candidate) => canPostUpdate(role, candidate));
  // Each child has a draft of their own, so that text about one child is never readdressed to another.
  const draftKey = `post:${studentIds.length === 1 ? studentIds[0] : 'group'}`;
  const images = useAttachmentDraft(draftKey);
  const keepEligible = (ids: string[]) =>
    ids.filter((id) => students.some((student) => student.id === id));
  const [draftRecipientIds] = useState(() =>
    readDraftRecipientIds(draftKey, images.attachments.length > 0)
  );
  const { form, clearDraft } = useDraftForm({
    draftKey,
    schema: postSchema,
    defaultValues: { ...EMPTY_POST, kind: kind ?? (kinds.includes('life') ? 'life' : 'academic') },
    overrides: { studentIds: keepEligible(draftRecipientIds ?? studentIds) },
  });
  const { control } = form;
  const kindField = useController({ control, name: 'kind' }).field;
  const urgentField = useController({ control, name: 'urgent' }).field;
  const recipientIds = useWatch({ control, name: 'studentIds' });
  const recipientCount = recipientIds.length;
  const requestedIds = keepEligible(studentIds);
  const hasRequestedRecipients =
    recipientCount === requestedIds.length && requestedIds.every((id) => recipientIds.includes(id));
  const didDraftReplaceRecipients =
    draftRecipientIds !== undefined && requestedIds.length > 0 && !hasRequestedRecipients;

  async function queuePost(values: PostValues) {
    await images.handOver((attachments) =>
      enqueueRequest({ kind: 'post', input: buildPostInput(values) }, attachments)
    );
    clearDraft();
    showSuccess(isOffline ? t('updates.queuedOffline') : t('updates.queued'));
    // Only the feed passes `kind`. It returns to the tab that holds the new post.
    if (kind)
      navigation.navigate(
        'Tabs',
        { screen: 'Updates', params: { kind: values.kind } },
        { pop: true }
      );
    else navigation.goBack();
  }

  function discardPost() {
    clearDraft();
    images.discardAll();
    navigation.goBack();
  }

  const submitButton = (
    <ActionButton
      label={
        recipientCount > 0
          ? t('updates.submit', { count: recipientCount })
          : t('updates.submitEmpty')
      }
      isBusy={form.formState.isSubmitting}
      onPress={() => form.handleSubmit(queuePost)().catch(showFailure)}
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
