import { useTranslation } from 'react-i18next';

import { CommentThread } from '../../components/comments/CommentThread';
import { ListLayout, ScrollLayout, Surface, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useRecordOpening } from '../../hooks/useReadState';
import type { ScreenProps } from '../../navigation/stack';
import { isSessionReadOnly } from '../../rules/readOnly';
import type { Submission } from '../../services/submissions';
import { AnswerCard } from './AnswerCard';
import { useUnsentAnswer } from './answerDraft';
import { MissionCard } from './MissionCard';
import { useSubmission } from './queries';
import { ReviewCard } from './ReviewCard';
import { SubmissionStatusCard } from './SubmissionStatusCard';

export function SubmissionDetailScreen({ route }: ScreenProps<'SubmissionDetail'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const target = { targetType: 'submission', targetId: route.params.submissionId } as const;
  const query = useSubmission(target.targetId);
  const submission = query.data;
  useRecordOpening(submission && target);
  const title = t('homeSchool.mission.title');
  if (!submission) return <ScrollLayout title={title} query={query} />;

  const isReadOnly = isSessionReadOnly(role, submission.student.session);
  const header = (
    <>
      <SubmissionStatusCard submission={submission} />
      <ReviewCard submission={submission} />
      <MissionCard mission={submission.mission} />
      <AnswerCard submission={submission} />
      <DraftCard submission={submission} />
    </>
  );
  return (
    <ListLayout title={title} query={query}>
      <CommentThread
        target={target}
        header={header}
        mode={isReadOnly ? 'ended' : 'open'}
        placeholder={
          role === 'parent'
            ? t('homeSchool.answer.commentHint')
            : t('homeSchool.answer.staffCommentHint')
        }
      />
    </ListLayout>
  );
}

/** Keeps unsent text readable, also once the mission no longer accepts it. */
function DraftCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const text = useUnsentAnswer(submission.id, submission.answer);
  if (text === '') return null;
  return (
    <Surface>
      <Typography variant="smallLabel" color="amber">
        {t('homeSchool.answer.draft')}
      </Typography>
      <Typography selectable variant="post" color="muted">
        {text}
      </Typography>
    </Surface>
  );
}
