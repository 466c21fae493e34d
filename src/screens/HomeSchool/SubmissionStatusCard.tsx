import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton, Surface } from '../../components/ui';
import { useServerNow } from '../../hooks/useServerNow';
import { joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import { computeWeekStatus } from '../../rules/homeSchool';
import type { Submission } from '../../services/submissions';
import { useUnsentAnswer } from './answerDraft';
import { formatDeadline, formatWeek } from './labels';
import { MissionDates } from './MissionDates';
import { NavyHeading } from './NavyHeading';

/** Where a child's mission stands, and what the user can do next. */
export function SubmissionStatusCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const { id: submissionId, mission, student, canSubmit, canReview } = submission;
  const status = computeWeekStatus(submission.status, mission, now);
  const hasDraft = useUnsentAnswer(submissionId, submission.answer) !== '';
  const answerAction = status === 'submitted' ? 'edit' : 'write';
  return (
    <Surface variant="navy">
      <NavyHeading
        label={joinDetails(formatWeek(mission.weekNo), formatStudentName(student))}
        title={mission.title}
        tag={
          status === 'not_started'
            ? formatDeadline(mission.dueAt, now)
            : t(`homeSchool.status.${status}`)
        }
      />
      {status !== 'reviewed' && (
        <MissionDates mission={mission} showsOpening={status === 'upcoming'} />
      )}
      {canReview && (
        <ActionButton
          isCompact
          variant="light"
          label={status === 'reviewed' ? t('homeSchool.review.edit') : t('homeSchool.review.mark')}
          onPress={() =>
            navigation.navigate('ReviewForm', { submissionId }, { pop: true, merge: true })
          }
        />
      )}
      {canSubmit && (
        <ActionButton
          isCompact
          variant="light"
          label={t(`homeSchool.answer.${hasDraft ? 'resume' : answerAction}`)}
          onPress={() => navigation.navigate('AnswerForm', { submissionId })}
        />
      )}
    </Surface>
  );
}
