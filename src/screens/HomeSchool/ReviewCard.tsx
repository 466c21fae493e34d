import { AuthorLine } from '../../components/AuthorLine';
import { Column, Row, Surface, Typography } from '../../components/ui';
import { formatDayAndTime } from '../../locales/format';
import type { Submission } from '../../services/submissions';
import { formatScore } from './labels';

/** Shows nothing before the review. */
export function ReviewCard({ submission }: { submission: Submission }) {
  const { score, feedback, reviewer, reviewedAt } = submission;
  if (score === undefined) return null;
  return (
    <Surface>
      <Row>
        <Column fill>
          {reviewer && reviewedAt && (
            <AuthorLine author={reviewer} detail={formatDayAndTime(reviewedAt)} />
          )}
        </Column>
        <Typography variant="title" color="green">
          {formatScore(score)}
        </Typography>
      </Row>
      {feedback !== undefined && (
        <Typography selectable variant="post">
          {feedback}
        </Typography>
      )}
    </Surface>
  );
}
