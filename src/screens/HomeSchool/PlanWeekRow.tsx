import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Glyph, SummaryRow, Tag } from '../../components/ui';
import { formatDate, joinDetails } from '../../locales/format';
import type { MissionPlan, MissionPlanWeek } from '../../services/missions';
import { palette } from '../../theme/tokens';
import { formatSubmittedCount, formatWeek } from './labels';
import { WeekNumber } from './WeekNumber';

export function PlanWeekRow({ plan, week }: { plan: MissionPlan; week: MissionPlanWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekNo, mission, defaultSchedule } = week;
  if (!mission) {
    const startMission = () =>
      navigation.navigate('MissionForm', { sessionId: plan.session.id, weekNo });
    return (
      <SummaryRow
        leading={<WeekNumber weekNo={weekNo} tone="neutral" />}
        title={formatWeek(weekNo)}
        subtitle={joinDetails(
          t('homeSchool.status.no_mission'),
          formatDate(defaultSchedule.opensAt)
        )}
        trailing={plan.canManage && <Glyph name="add-circle" size={24} color={palette.violet} />}
        onPress={plan.canManage ? startMission : undefined}
      />
    );
  }
  const { id: missionId, title, isOpen, opensAt, waitingCount } = mission;
  return (
    <SummaryRow
      leading={<WeekNumber weekNo={weekNo} tone={isOpen ? 'violet' : 'navy'} />}
      title={title}
      subtitle={
        isOpen
          ? formatSubmittedCount(mission)
          : t('homeSchool.opensOn', { date: formatDate(opensAt) })
      }
      trailing={
        waitingCount > 0 ? (
          <Tag tone="blue" label={t('homeSchool.plan.toMark', { count: waitingCount })} />
        ) : undefined
      }
      onPress={() => navigation.navigate('MissionDetail', { missionId })}
    />
  );
}
