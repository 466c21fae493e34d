import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import {
  EmptyPlaceholder,
  FloatingButton,
  GroupHeading,
  RowGroup,
  ScrollLayout,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useSelectedStudent } from '../../hooks/useStudents';
import { useSessions } from '../../hooks/useSessions';
import { canOpenReviewQueue } from '../../rules/homeSchool';
import { isSessionReadOnly } from '../../rules/readOnly';
import type { MissionPlan } from '../../services/missions';
import { sectionStyles } from '../../theme/sections';
import { CopyMissionsRow } from './CopyMissionsRow';
import { PlanWeekRow } from './PlanWeekRow';
import { useMissionPlan, useReviewQueue } from './queries';
import { ReviewQueueCard } from './ReviewQueueCard';
import { SessionSwitcher } from './SessionSwitcher';

/** The missions of one session: at first the selected child's, or else one in home school. */
export function MissionPlanView({ toolbar }: { toolbar: ReactNode }) {
  const { t } = useTranslation();
  const { filterStudent } = useSelectedStudent();
  const { query, items: sessions } = useSessions();
  const [chosenId, setChosenId] = useState<string>();
  const session =
    sessions.find(({ id }) => id === (chosenId ?? filterStudent?.sessionId)) ??
    sessions.find(({ phase }) => phase === 'home_school') ??
    sessions[0];
  if (!session) {
    return (
      <ScrollLayout title={t('common.sections.home_school')} query={query} toolbar={toolbar}>
        <EmptyPlaceholder
          {...sectionStyles.home_school}
          title={t('homeSchool.plan.noSessions')}
          hint={t('homeSchool.plan.noSessionsHint')}
        />
      </ScrollLayout>
    );
  }
  return (
    <SessionMissions
      sessionId={session.id}
      toolbar={
        <>
          {toolbar}
          <SessionSwitcher session={session} sessions={sessions} onChange={setChosenId} />
        </>
      }
    />
  );
}

function SessionMissions({ sessionId, toolbar }: { sessionId: string; toolbar: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const query = useMissionPlan(sessionId);
  const { waitingCount = 0 } = useReviewQueue({ enabled: canOpenReviewQueue(role) });
  const plan = query.data;
  const emptyWeeks = plan?.canManage ? plan.weeks.filter((week) => !week.mission) : [];
  const nextEmptyWeek =
    emptyWeeks.find(({ weekNo }) => weekNo >= (plan?.currentWeekNo ?? 0)) ?? emptyWeeks[0];
  const addButton = nextEmptyWeek && (
    <FloatingButton
      label={t('homeSchool.form.newMission')}
      onPress={() =>
        navigation.navigate('MissionForm', { sessionId, weekNo: nextEmptyWeek.weekNo })
      }
    />
  );
  return (
    <ScrollLayout
      title={t('common.sections.home_school')}
      query={query}
      toolbar={toolbar}
      overlays={addButton}>
      {plan && isSessionReadOnly(role, plan.session) && <ReadOnlyBanner />}
      {waitingCount > 0 && (
        <ReviewQueueCard
          waitingCount={waitingCount}
          actionLabel={t('homeSchool.review.openQueue')}
          onPress={() => navigation.navigate('ReviewQueue')}
        />
      )}
      {plan && nextEmptyWeek && <CopyMissionsRow plan={plan} />}
      {plan && <PlanWeeks plan={plan} />}
    </ScrollLayout>
  );
}

function PlanWeeks({ plan }: { plan: MissionPlan }) {
  const { t } = useTranslation();
  const currentWeek = plan.weeks.find(({ weekNo }) => weekNo === plan.currentWeekNo);
  const otherWeeks = plan.weeks.filter((week) => week !== currentWeek);
  const missionCount = plan.weeks.filter((week) => week.mission).length;
  return (
    <>
      {currentWeek && (
        <>
          <GroupHeading title={t('homeSchool.thisWeek')} />
          <RowGroup>
            <PlanWeekRow plan={plan} week={currentWeek} />
          </RowGroup>
        </>
      )}
      <GroupHeading
        title={t('homeSchool.plan.allWeeks')}
        detail={t('homeSchool.plan.missionCount', { count: missionCount })}
      />
      <RowGroup>
        {otherWeeks.map((week) => (
          <PlanWeekRow key={week.weekNo} plan={plan} week={week} />
        ))}
      </RowGroup>
    </>
  );
}
