import { useTranslation } from 'react-i18next';

import { Column, MeterBar, Row, Surface, Typography } from '../../components/ui';
import type { HomeSchoolOverview } from '../../services/submissions';
import { ScoreTrend } from './ScoreTrend';

export function ProgressCard({ overview }: { overview: HomeSchoolOverview }) {
  const { t } = useTranslation();
  const { weeks, submittedCount, averageScore } = overview;
  const scores = weeks.flatMap(({ weekNo, submission }) =>
    submission?.score === undefined ? [] : [{ weekNo, score: submission.score }]
  );
  return (
    <Surface>
      <Row spread align="flex-start">
        <Column>
          <Typography variant="small" color="muted">
            {t('homeSchool.progress.completed')}
          </Typography>
          <Row align="baseline">
            <Typography variant="figure" color="navy">
              {submittedCount}
            </Typography>
            <Typography variant="small" color="muted">
              {t('homeSchool.progress.outOf', { count: weeks.length })}
            </Typography>
          </Row>
        </Column>
        <Column align="flex-end">
          <Typography variant="small" color="muted">
            {t('homeSchool.progress.average')}
          </Typography>
          <Typography variant="figure" color="navy">
            {averageScore ?? '–'}
          </Typography>
        </Column>
      </Row>
      <MeterBar
        fraction={submittedCount / weeks.length}
        label={t('homeSchool.progress.completed')}
      />
      {scores.length > 1 && <ScoreTrend scores={scores} />}
    </Surface>
  );
}
