import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../components/feedback';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import {
  Column,
  GroupHeading,
  IconAction,
  ListLayout,
  PagedList,
  ScrollLayout,
  showMenu,
  Surface,
  Tag,
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDate, joinDetails } from '../../locales/format';
import type { ScreenProps } from '../../navigation/stack';
import { computeWeekStatus } from '../../rules/homeSchool';
import { removeMission, type MissionDetail } from '../../services/missions';
import type { SubmissionSummary } from '../../services/submissions';
import { spacing } from '../../theme/tokens';
import { formatOutcome, formatTally, formatWeek, STATUS_TONES } from './labels';
import { MissionCard } from './MissionCard';
import { MissionDates } from './MissionDates';
import { NavyHeading } from './NavyHeading';
import { useMission, useMissionSubmissions } from './queries';
import { SubmissionRow } from './SubmissionRow';

/** A mission for staff, with the submission of each of their children. */
export function MissionDetailScreen({ route, navigation }: ScreenProps<'MissionDetail'>) {
  const { t } = useTranslation();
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
          submittedAt && t('homeSchool.submittedOn', { date: formatDate(submittedAt) }),
          isLate && t('homeSchool.late'),
          commentCount > 0 && t('homeSchool.review.comments', { count: commentCount })
        )}
        trailing={<Tag tone={STATUS_TONES[status]} label={formatOutcome(status, score)} />}
        onPress={() => navigation.navigate('SubmissionDetail', { submissionId })}
      />
    );
  };

  const header = (
    <Column gap="md" style={{ marginBottom: spacing.md }}>
      {mission.session.phase === 'ended' && !mission.canManage && <ReadOnlyBanner />}
      <Surface variant="navy">
        <NavyHeading
          label={joinDetails(formatWeek(mission.weekNo), mission.session.name)}
          title={mission.title}
        />
        <MissionDates showsOpening mission={mission} />
      </Surface>
      <MissionCard mission={mission} />
      <GroupHeading title={t('homeSchool.mission.submissions')} detail={formatTally(mission)} />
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

function MissionMenuButton({ mission }: { mission: MissionDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: missionId, sessionId, weekNo } = mission;
  const removal = useApiMutation({
    send: () => removeMission(missionId),
    refreshes: ['mission'],
    successMessage: t('common.deleted'),
    onSuccess: () => navigation.goBack(),
  });

  function openMenu() {
    showMenu(formatWeek(weekNo), [
      {
        label: t('common.edit'),
        icon: 'pencil',
        onSelect: () => navigation.navigate('MissionForm', { sessionId, weekNo, missionId }),
      },
      {
        label: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () =>
          confirmDeletion(
            t('homeSchool.mission.deleteTitle'),
            t('homeSchool.mission.deleteHint'),
            removal.mutate
          ),
      },
    ]);
  }

  return <IconAction icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />;
}
