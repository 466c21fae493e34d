import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { Glyph, SummaryRow, Tag } from '../../components/ui';
import { getServerNow } from '../../context/account';
import { i18n } from '../../locales';
import { formatDate, joinDetails } from '../../locales/format';
import type { HomeSchoolWeek } from '../../services/submissions';
import { palette } from '../../theme/tokens';
import { formatOutcome, formatWeek, STATUS_TONES } from './labels';
import { WeekNumber } from './WeekNumber';

function describeWeek({ status, opensAt, submission }: HomeSchoolWeek) {
  if (status === 'upcoming') return i18n.t('homeSchool.opensOn', { date: formatDate(opensAt) });
  if (!submission) return i18n.t('homeSchool.status.no_mission');
  if (status === 'missed') return i18n.t('homeSchool.weeks.closed');
  if (status === 'reviewed') return i18n.t('homeSchool.status.reviewed');
  const { submittedAt, dueAt } = submission;
  if (submittedAt) return i18n.t('homeSchool.submittedOn', { date: formatDate(submittedAt) });
  return isAfter(getServerNow(), dueAt)
    ? i18n.t('homeSchool.weeks.lateAllowed')
    : i18n.t('homeSchool.dueOn', { date: formatDate(dueAt) });
}

export function WeekRow({ week }: { week: HomeSchoolWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekNo, status, submission } = week;
  const tone = STATUS_TONES[status];
  const outcome = submission && <Tag tone={tone} label={formatOutcome(status, submission.score)} />;
  const lock = <Glyph name="lock-closed" size={16} color={palette.muted} />;
  return (
    <SummaryRow
      leading={<WeekNumber weekNo={weekNo} tone={tone} />}
      title={submission?.title ?? formatWeek(weekNo)}
      subtitle={joinDetails(describeWeek(week), submission?.isLate && t('homeSchool.late'))}
      trailing={status === 'upcoming' ? lock : outcome}
      onPress={
        submission &&
        (() => navigation.navigate('SubmissionDetail', { submissionId: submission.id }))
      }
    />
  );
}
