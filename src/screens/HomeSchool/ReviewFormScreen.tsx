import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildIntegerSchema, buildTextSchema } from '../../components/forms/schemas';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import {
  ActionButton,
  FormLayout,
  MessageBanner,
  ScrollLayout,
  Surface,
  Tag,
  type QueryState,
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { sendReadMark } from '../../hooks/useReadState';
import type { ScreenProps } from '../../navigation/stack';
import { recordOpening } from '../../services/alerts';
import { fieldLimits } from '../../services/generated/limits';
import { reviewAnswer, type Submission } from '../../services/submissions';
import { AnswerCard } from './AnswerCard';
import { CollapsibleMissionCard } from './MissionCard';
import { useReviewQueue, useSubmission } from './queries';
import { ReviewCard } from './ReviewCard';

const LIMITS = fieldLimits.ReviewInput;
const schema = yup.object({
  score: buildIntegerSchema(LIMITS.score),
  feedback: buildTextSchema(LIMITS.feedback),
  /** The revision of the answer that the reviewer has read. */
  revision: yup.number().required(),
});

type ReviewValues = yup.InferType<typeof schema>;

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  const { t } = useTranslation();
  const { submissionId, isFromQueue = false } = route.params;
  const query = useSubmission(submissionId);
  return query.data ? (
    <ReviewForm
      key={submissionId}
      submission={query.data}
      query={query}
      isFromQueue={isFromQueue}
    />
  ) : (
    <ScrollLayout title={t('homeSchool.review.title')} query={query} />
  );
}

interface ReviewFormProps {
  submission: Submission;
  query: QueryState;
  isFromQueue: boolean;
}

function ReviewForm({ submission, query, isFromQueue }: ReviewFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ReviewForm'>['navigation']>();
  const closeScreen = useCloseScreen();
  const { id: submissionId, revision, reviewedAt = '', commentCount, canReview } = submission;
  const { waitingCount = 0 } = useReviewQueue({ enabled: isFromQueue });
  const { form, clearDraft, getIdempotencyKey } = useDraftForm<ReviewValues>({
    draftKey: `review:${submissionId}`,
    schema,
    defaultValues: {
      score: submission.score?.toString() ?? '',
      feedback: submission.feedback ?? '',
      revision,
    },
  });
  const readRevision = useController({ control: form.control, name: 'revision' }).field;

  const saving = useApiMutation({
    send: (values: ReviewValues) =>
      reviewAnswer(
        { ...values, submissionId, score: Number(values.score) },
        // With reviewedAt in the key, a draft whose response was lost can be edited and resent.
        { idempotencyKey: `${getIdempotencyKey()}:${reviewedAt}` }
      ),
    refreshes: ['submission'],
    successMessage: t('homeSchool.review.sent'),
    onSuccess: () => {
      clearDraft();
      sendReadMark(recordOpening({ targetType: 'submission', targetId: submissionId }));
    },
  });

  function sendReview(values: ReviewValues) {
    saving.mutate(values, {
      onSuccess: ({ nextSubmissionId }) => {
        if (isFromQueue && nextSubmissionId)
          navigation.setParams({ submissionId: nextSubmissionId });
        else closeScreen();
      },
      onError: () => void query.refetch(),
    });
  }

  function discardReview() {
    clearDraft();
    closeScreen();
  }

  function renderFooter() {
    if (!canReview) return <ReadOnlyBanner />;
    if (readRevision.value !== revision) {
      return (
        <>
          <MessageBanner tone="amber" message={t('homeSchool.review.answerChanged')} />
          <ActionButton
            variant="secondary"
            label={t('homeSchool.review.confirmChange')}
            onPress={() => readRevision.onChange(revision)}
          />
        </>
      );
    }
    const hasNext = isFromQueue && waitingCount > 1;
    return (
      <ActionButton
        label={hasNext ? t('homeSchool.review.saveAndNext') : t('homeSchool.review.save')}
        isBusy={saving.isPending}
        onPress={form.handleSubmit(sendReview)}
      />
    );
  }

  const remainingTag = waitingCount > 0 && (
    <Tag tone="violet" label={t('homeSchool.review.remaining', { count: waitingCount })} />
  );
  return (
    <FormLayout
      title={t('homeSchool.review.title')}
      trailing={isFromQueue ? remainingTag : <DiscardDraftButton onDiscard={discardReview} />}
      query={query}
      footer={renderFooter()}>
      <CollapsibleMissionCard mission={submission.mission} />
      <AnswerCard submission={submission} />
      <ReviewCard submission={submission} />
      <Surface>
        <FormTextField
          control={form.control}
          name="score"
          inputMode="numeric"
          returnKeyType="next"
          label={t('homeSchool.review.score')}
          counter={`${LIMITS.score.minimum}–${LIMITS.score.maximum}`}
        />
        <FormTextField
          multiline
          control={form.control}
          name="feedback"
          label={t('homeSchool.review.feedback')}
          placeholder={t('homeSchool.review.feedbackHint')}
          limits={LIMITS.feedback}
        />
      </Surface>
      {isFromQueue && (
        <ActionButton
          variant="quiet"
          icon="chatbubble-outline"
          label={t('homeSchool.review.comments', { count: commentCount })}
          onPress={() => navigation.navigate('SubmissionDetail', { submissionId })}
        />
      )}
    </FormLayout>
  );
}
