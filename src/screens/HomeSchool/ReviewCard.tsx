import { useTranslation } from 'react-i18next';

import { IconTile, Surface, Typography } from '../../components/ui';
import { formatDate, joinDetails } from '../../locales/format';
import { formatAuthorName } from '../../locales/names';
import type { Submission } from '../../services/submissions';
import { CardHeading } from './CardHeading';
import { formatScore } from './labels';

/** Shows nothing before the review. */
export function ReviewCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const { score, feedback, reviewer, reviewedAt } = submission;
  if (score === undefined) return null;
  return (
    <Surface>
      <CardHeading
        leading={<IconTile icon="ribbon" tone="green" size={40} />}
        title={t('homeSchool.review.heading')}
        detail={joinDetails(
          reviewer && formatAuthorName(reviewer),
          reviewedAt && formatDate(reviewedAt)
        )}
        trailing={
          <Typography variant="title" color="green">
            {formatScore(score)}
          </Typography>
        }
      />
      {feedback !== undefined && (
        <Typography selectable variant="post">
          {feedback}
        </Typography>
      )}
    </Surface>
  );
}
