import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import {
  Column,
  GroupHeading,
  ListLayout,
  PagedList,
  ScrollLayout,
  Surface,
  Tag,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useServerNow } from '../../hooks/useServerNow';
import { joinDetails } from '../../locales/format';
import type { ScreenProps } from '../../navigation/stack';
import { computeWeekStatus } from '../../rules/homeSchool';
import { isSessionReadOnly } from '../../rules/readOnly';
import type { SubmissionSummary } from '../../services/submissions';
import { spacing } from '../../theme/tokens';
import {
  formatOutcome,
  formatSubmissionDate,
  formatSubmittedCount,
  formatWeek,
  STATUS_TONES,
} from './labels';
import { MissionCard } from './MissionCard';
import { MissionDates } from './MissionDates';
import { MissionMenuButton } from './MissionMenuButton';
import { NavyHeading } from './NavyHeading';
import { useMission, useMissionSubmissions } from './queries';
import { SubmissionRow } from './SubmissionRow';

/** A mission for staff, with the submission of each of their children. */
export function MissionDetailScreen({ route, navigation }: ScreenProps<'MissionDetail'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const now = useServerNow();
  const query = useMission(route.params.missionId);
  const submissions = useMissionSubmissions(route.params.missionId);
  const mission = query.data;
  const title = t('homeSchool.mission.title');
  if (!mission) return <ScrollLayout title={title} query={query} />;

  const renderRow = (submission: SubmissionSummary) => {
    const { id: submissionId, submittedAt, isLate, commentCount, score } = submission;
    const status = computeWeekStatus(submission.status, mission, now);
    return (
      <SubmissionRow
        submission={submission}
        subtitle={joinDetails(
          submittedAt && formatSubmissionDate(submittedAt, isLate),
          commentCount > 0 && t('homeSchool.review.comments', { count: commentCount })
        )}
        trailing={<Tag tone={STATUS_TONES[status]} label={formatOutcome(status, score)} />}
        onPress={() => navigation.navigate('SubmissionDetail', { submissionId })}
      />
    );
  };

  const header = (
    <Column gap="md" style={{ marginBottom: spacing.md }}>
      {isSessionReadOnly(role, mission.session) && <ReadOnlyBanner />}
      <Surface variant="navy">
        <NavyHeading
          label={joinDetails(formatWeek(mission.weekNo), mission.session.name)}
          title={mission.title}
        />
        <MissionDates showsOpening mission={mission} />
      </Surface>
      <MissionCard mission={mission} />
      <GroupHeading
        title={t('homeSchool.mission.submissions')}
        detail={formatSubmittedCount(mission)}
      />
    </Column>
  );
  return (
    <ListLayout
      title={title}
      trailing={mission.canManage && <MissionMenuButton mission={mission} />}
      query={query}>
      <PagedList
        variant="rows"
        {...submissions}
        header={header}
        renderItem={renderRow}
        empty={{
          icon: 'people',
          title: t('homeSchool.mission.noStudents'),
          hint: t('homeSchool.mission.noStudentsHint'),
        }}
      />
    </ListLayout>
  );
}
