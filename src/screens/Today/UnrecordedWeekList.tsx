import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupHeading, IconTile, RowGroup, SummaryRow } from '../../components/ui';
import { formatDate } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import { groupByUnrecordedWeek, type UnrecordedWeek } from '../../rules/missingAllowance';
import type { MissingAllowance } from '../../services/today';
import { sectionStyles } from '../../theme/sections';

const MAX_LISTED_NAME_COUNT = 2;

/** One row for each week that lacks an allowance entry. It opens that week's sheet. */
export function UnrecordedWeekList({ missingAllowance }: { missingAllowance: MissingAllowance[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (missingAllowance.length === 0) return null;

  function listNames(students: UnrecordedWeek['students']) {
    const names = students.slice(0, MAX_LISTED_NAME_COUNT).map(formatStudentName).join(', ');
    const count = students.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t('today.namesAndMore', { names, count }) : names;
  }

  return (
    <>
      <GroupHeading title={t('today.allowanceGroup')} />
      <RowGroup>
        {groupByUnrecordedWeek(missingAllowance).map(({ sessionId, weekStart, students }) => (
          <SummaryRow
            key={`${sessionId}:${weekStart}`}
            leading={<IconTile {...sectionStyles.allowance} size={40} />}
            title={t('today.allowanceWeek', { date: formatDate(weekStart) })}
            subtitle={listNames(students)}
            onPress={() => navigate('AllowanceSheet', { sessionId, weekStart })}
          />
        ))}
      </RowGroup>
    </>
  );
}
