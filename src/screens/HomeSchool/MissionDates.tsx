import { useTranslation } from 'react-i18next';

import { Column, Row, Typography } from '../../components/ui';
import { formatDayAndTime } from '../../locales/format';
import type { Mission } from '../../services/missions';

/** A mission's deadlines, for a navy card. */
export function MissionDates({
  mission,
  showsOpening,
}: {
  mission: Mission;
  showsOpening: boolean;
}) {
  const { t } = useTranslation();
  const renderLine = (label: string, instant: string) => (
    <Row spread wrap style={{ rowGap: 0 }}>
      <Typography variant="small" color="inverseMuted">
        {label}
      </Typography>
      <Typography variant="smallLabel" color="inverse">
        {formatDayAndTime(instant)}
      </Typography>
    </Row>
  );
  return (
    <Column gap="xs">
      {showsOpening && renderLine(t('homeSchool.mission.opens'), mission.opensAt)}
      {renderLine(t('homeSchool.mission.due'), mission.dueAt)}
      {renderLine(t('homeSchool.mission.closes'), mission.closesAt)}
    </Column>
  );
}
