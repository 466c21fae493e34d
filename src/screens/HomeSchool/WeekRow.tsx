import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';

import { Glyph, SummaryRow, Tag } from '../../components/ui';
import { getServerNow } from '../../context/account';
import { i18n } from '../../locales';
import { formatDate, joinDetails } from '../../locales/format';
import type { HomeSchoolWeek } from '../../services/submissions';
import { palette } from '../../theme/tokens';
import { formatOutcome, formatSubmissionDate, formatWeek, STATUS_TONES } from './labels';
import { WeekNumber } from './WeekNumber';

function describeWeek({ status, opensAt, submission }: HomeSchoolWeek) {
  if (status === 'upcoming') return i18n.t('homeSchool.opensOn', { date: formatDate(opensAt) });
  if (!submission) return i18n.t('homeSchool.status.no_mission');
  if (status === 'missed') return i18n.t('homeSchool.weeks.closed');
  const { submittedAt, dueAt, isLate } = submission;
  if (status === 'reviewed')
    return joinDetails(i18n.t('homeSchool.status.reviewed'), isLate && i18n.t('homeSchool.late'));
  if (submittedAt) return formatSubmissionDate(submittedAt, isLate);
  return isAfter(getServerNow(), dueAt)
    ? i18n.t('homeSchool.weeks.lateAllowed')
    : i18n.t('homeSchool.dueOn', { date: formatDate(dueAt) });
}

export function WeekRow({ week }: { week: HomeSchoolWeek }) {
  const navigation = useNavigation();
  const { weekNo, status, submission } = week;
  const tone = STATUS_TONES[status];
  const outcome = submission && <Tag tone={tone} label={formatOutcome(status, submission.score)} />;
  const lock = <Glyph name="lock-closed" size={16} color={palette.muted} />;
  return (
    <SummaryRow
      leading={<WeekNumber weekNo={weekNo} tone={tone} />}
      title={submission?.title ?? formatWeek(weekNo)}
      subtitle={describeWeek(week)}
      trailing={status === 'upcoming' ? lock : outcome}
      onPress={
        submission &&
        (() => navigation.navigate('SubmissionDetail', { submissionId: submission.id }))
      }
    />
  );
}
