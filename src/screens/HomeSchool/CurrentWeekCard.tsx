import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton, Surface, Tappable } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDayAndTime, joinDetails } from '../../locales/format';
import type { HomeSchoolWeek, SubmissionSummary, WeekStatus } from '../../services/submissions';
import { useUnsentAnswer } from './answerDraft';
import { formatDeadline, formatOutcome, formatWeek } from './labels';
import { NavyHeading } from './NavyHeading';

const OPEN_LABELS = {
  not_started: 'homeSchool.weeks.openMission',
  submitted: 'homeSchool.weeks.openAnswer',
  reviewed: 'homeSchool.weeks.openFeedback',
} as const;

export function CurrentWeekCard({ week }: { week: HomeSchoolWeek }) {
  const { t } = useTranslation();
  const { weekNo, status, opensAt, submission } = week;
  const label = joinDetails(t('homeSchool.thisWeek'), formatWeek(weekNo));
  const emptyTitle =
    status === 'upcoming'
      ? t('homeSchool.opensOn', { date: formatDayAndTime(opensAt) })
      : t('homeSchool.weeks.noMissionYet');
  return (
    <Surface variant="navy">
      {submission ? (
        <CurrentMission label={label} status={status} submission={submission} />
      ) : (
        <NavyHeading label={label} title={emptyTitle} />
      )}
    </Surface>
  );
}

interface CurrentMissionProps {
  label: string;
  status: WeekStatus;
  submission: SubmissionSummary;
}

function CurrentMission({ label, status, submission }: CurrentMissionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const now = useServerNow();
  const { id: submissionId, title, dueAt, score } = submission;
  const hasDraft = useUnsentAnswer(submissionId) !== '';
  const awaitsAnswer = status === 'not_started';
  const tag = awaitsAnswer ? formatDeadline(dueAt, now) : formatOutcome(status, score);
  const openDetail = () => navigation.navigate('SubmissionDetail', { submissionId });
  return (
    <>
      <Tappable onPress={openDetail}>
        <NavyHeading label={label} title={title} tag={tag} />
      </Tappable>
      {awaitsAnswer && role === 'parent' ? (
        <ActionButton
          isCompact
          variant="light"
          label={hasDraft ? t('homeSchool.answer.resume') : t('homeSchool.answer.write')}
          onPress={() => navigation.navigate('AnswerForm', { submissionId })}
        />
      ) : (
        <ActionButton
          isCompact
          variant="light"
          label={t(OPEN_LABELS[submission.status])}
          onPress={openDetail}
        />
      )}
    </>
  );
}
