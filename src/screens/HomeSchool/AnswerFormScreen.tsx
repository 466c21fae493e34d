import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildTextSchema } from '../../components/forms/schemas';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { AttachmentField } from '../../components/media/AttachmentField';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import {
  ActionButton,
  FormLayout,
  MessageBanner,
  ScrollLayout,
  Surface,
  type QueryState,
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServerNow } from '../../hooks/useServerNow';
import { translateErrorCode } from '../../locales/errorMessage';
import type { ScreenProps } from '../../navigation/stack';
import { createStoredAttachment } from '../../offline/attachments';
import { fieldLimits } from '../../services/generated/limits';
import { submitAnswer, type Submission } from '../../services/submissions';
import { buildAnswerDraftKey, type AnswerValues } from './answerDraft';
import { CollapsibleMissionCard } from './MissionCard';
import { useSubmission } from './queries';

const LIMITS = fieldLimits.AnswerInput;
const schema = yup.object({ answer: buildTextSchema(LIMITS.answer) });

export function AnswerFormScreen({ route }: ScreenProps<'AnswerForm'>) {
  const { t } = useTranslation();
  const query = useSubmission(route.params.submissionId);
  return query.data ? (
    <AnswerForm key={query.data.id} submission={query.data} query={query} />
  ) : (
    <ScrollLayout title={t('homeSchool.answer.write')} query={query} />
  );
}

function AnswerForm({ submission, query }: { submission: Submission; query: QueryState }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'AnswerForm'>['navigation']>();
  const now = useServerNow();
  const { id: submissionId, mission, status, revision, canSubmit } = submission;
  const isFirstAnswer = status === 'not_started';
  const draftKey = buildAnswerDraftKey(submissionId);
  const { form, clearDraft, getIdempotencyKey } = useDraftForm<AnswerValues>({
    draftKey,
    schema,
    defaultValues: { answer: submission.answer },
  });
  const images = useAttachmentDraft(draftKey, submission.imageKeys.map(createStoredAttachment));

  const saving = useApiMutation({
    send: ({ answer }: AnswerValues) =>
      images.sendWithKeys((imageKeys) =>
        submitAnswer(
          { submissionId, answer, imageKeys },
          // With the revision in the key, a draft whose response was lost can be edited and resent.
          { idempotencyKey: `${getIdempotencyKey()}:${revision}` }
        )
      ),
    refreshes: ['submission'],
    successMessage: t('homeSchool.answer.sent'),
    onSuccess: clearDraft,
  });

  function sendAnswer(values: AnswerValues) {
    if (values.answer === '' && images.attachments.length === 0 && !images.isPicking) {
      form.setError(
        'answer',
        { message: t('homeSchool.errors.answer_empty') },
        { shouldFocus: true }
      );
      return;
    }
    saving.mutate(values, {
      onSuccess: () => navigation.popTo('SubmissionDetail', { submissionId }),
      onError: () => void query.refetch(),
    });
  }

  function discardAnswer() {
    clearDraft();
    images.discardAll();
    navigation.goBack();
  }

  const footer = canSubmit ? (
    <ActionButton
      label={t('homeSchool.answer.submit')}
      isBusy={saving.isPending}
      onPress={form.handleSubmit(sendAnswer)}
    />
  ) : (
    <MessageBanner
      tone="navy"
      icon="lock-closed"
      message={translateErrorCode(
        status === 'reviewed' ? 'answer_already_reviewed' : 'mission_closed'
      )}
    />
  );
  return (
    <FormLayout
      title={isFirstAnswer ? t('homeSchool.answer.write') : t('homeSchool.answer.edit')}
      trailing={<DiscardDraftButton onDiscard={discardAnswer} />}
      query={query}
      footer={footer}>
      {canSubmit && isFirstAnswer && isAfter(now, mission.dueAt) && (
        <MessageBanner tone="amber" icon="time" message={t('homeSchool.answer.lateWarning')} />
      )}
      <CollapsibleMissionCard isInitiallyExpanded mission={mission} />
      <Surface>
        <FormTextField
          multiline
          autoCorrect={false}
          control={form.control}
          name="answer"
          label={t('homeSchool.answer.label')}
          placeholder={t('homeSchool.answer.placeholder')}
          hint={t('homeSchool.answer.autosaved')}
          limits={LIMITS.answer}
        />
      </Surface>
      <AttachmentField draft={images} maxCount={LIMITS.imageKeys.maxItems} />
    </FormLayout>
  );
}
