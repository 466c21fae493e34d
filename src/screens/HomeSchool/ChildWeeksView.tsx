import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { GroupHeading, RowGroup, ScrollLayout } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { groupWeeks } from '../../rules/homeSchool';
import { isSessionReadOnly } from '../../rules/readOnly';
import type { HomeSchoolOverview, HomeSchoolWeek } from '../../services/submissions';
import { CurrentWeekCard } from './CurrentWeekCard';
import { IntroCards } from './IntroCards';
import { ProgressCard } from './ProgressCard';
import { useHomeSchool } from './queries';
import { WeekRow } from './WeekRow';

export function ChildWeeksView({ studentId, toolbar }: { studentId: string; toolbar: ReactNode }) {
  const { t } = useTranslation();
  const query = useHomeSchool(studentId);
  return (
    <ScrollLayout title={t('common.sections.home_school')} query={query} toolbar={toolbar}>
      {query.data && <ChildWeeks overview={query.data} />}
    </ScrollLayout>
  );
}

function ChildWeeks({ overview }: { overview: HomeSchoolOverview }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { weeks, currentWeekNo, student } = overview;
  const { current, recent, later } = groupWeeks(weeks, currentWeekNo);
  const [firstWeek] = weeks;
  const isBeforeStart = !current && recent.length === 0;
  return (
    <>
      {isSessionReadOnly(role, student.session) && <ReadOnlyBanner />}
      {isBeforeStart && firstWeek ? (
        <IntroCards startsAt={firstWeek.opensAt} weekCount={weeks.length} />
      ) : (
        <ProgressCard overview={overview} />
      )}
      {current && <CurrentWeekCard week={current} />}
      <WeekRows weeks={recent} />
      {later.length > 0 && <GroupHeading title={t('homeSchool.weeks.later')} />}
      <WeekRows weeks={later} />
    </>
  );
}

function WeekRows({ weeks }: { weeks: HomeSchoolWeek[] }) {
  if (weeks.length === 0) return null;
  return (
    <RowGroup>
      {weeks.map((week) => (
        <WeekRow key={week.weekNo} week={week} />
      ))}
    </RowGroup>
  );
}
