import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatStudentList } from '../../components/formatStudentList';
import { GroupHeading, IconTile, RowGroup, SummaryRow } from '../../components/ui';
import { formatDate } from '../../locales/format';
import { groupByUnrecordedWeek } from '../../rules/missingAllowance';
import type { MissingAllowance } from '../../services/today';
import { sectionStyles } from '../../theme/sections';

/** One row for each week that lacks an allowance entry. It opens that week's sheet. */
export function UnrecordedWeekList({ missingAllowance }: { missingAllowance: MissingAllowance[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (missingAllowance.length === 0) return null;

  return (
    <>
      <GroupHeading title={t('today.allowanceGroup')} />
      <RowGroup>
        {groupByUnrecordedWeek(missingAllowance).map(({ sessionId, weekStart, students }) => (
          <SummaryRow
            key={`${sessionId}:${weekStart}`}
            leading={<IconTile {...sectionStyles.allowance} size={40} />}
            title={t('today.allowanceWeek', { date: formatDate(weekStart) })}
            subtitle={formatStudentList(students)}
            onPress={() => navigate('AllowanceSheet', { sessionId, weekStart })}
          />
        ))}
      </RowGroup>
    </>
  );
}
