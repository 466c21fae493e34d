import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Column, MeterBar, Row, Surface, Tag, Typography } from '../../components/ui';
import { formatDate } from '../../locales/format';
import { computeSessionProgress, type SessionProgress } from '../../rules/sessionProgress';
import type { Session } from '../../services/students';

function describeProgress(t: TFunction, progress: SessionProgress) {
  const describeDaysLeft = (key: 'home.untilReturn' | 'home.daysLeft', count: number) =>
    count > 0 ? t(key, { count }) : t('home.lastDay');
  switch (progress.stage) {
    case 'upcoming':
      return {
        figure: t('home.daysToGo', { count: progress.daysLeft }),
        note: t('home.untilCamp'),
      };
    case 'camp':
      return {
        figure: t('home.dayNumber', { count: progress.dayNumber }),
        note: describeDaysLeft('home.untilReturn', progress.daysLeft),
      };
    case 'home_school':
      return {
        figure: t('home.weekNumber', { count: progress.weekNumber }),
        note: describeDaysLeft('home.daysLeft', progress.daysLeft),
      };
    case 'ended':
      return { figure: t('home.finished'), note: t('home.finishedHint') };
  }
}

export function SessionCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const progress = computeSessionProgress(session);
  const { figure, note } = describeProgress(t, progress);
  const phaseName = t(`common.phases.${progress.stage}`);
  return (
    <Surface variant="navy">
      <Column gap="xs">
        <Row spread align="flex-start">
          <Typography color="inverseMuted" style={{ flexShrink: 1 }}>
            {session.name}
          </Typography>
          <Tag tone="inverse" label={phaseName} />
        </Row>
        <Row wrap align="baseline">
          <Typography variant="figure" color="inverse">
            {figure}
          </Typography>
          <Typography color="inverseMuted">{note}</Typography>
        </Row>
      </Column>
      <MeterBar isOnDark fraction={progress.fraction} label={phaseName} />
      <Row spread>
        {[progress.firstDate, progress.lastDate].map((date, index) => (
          <Typography key={index} variant="small" color="inverseMuted">
            {formatDate(date, progress.stage === 'ended' ? 'dateWithYear' : 'date')}
          </Typography>
        ))}
      </Row>
    </Surface>
  );
}
