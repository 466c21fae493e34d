import { useTranslation } from 'react-i18next';

import { ActionButton, Column, Row, Surface, Typography } from '../../components/ui';

interface ReviewQueueCardProps {
  waitingCount: number;
  actionLabel: string;
  onPress: () => void;
}

export function ReviewQueueCard({ waitingCount, actionLabel, onPress }: ReviewQueueCardProps) {
  const { t } = useTranslation();
  return (
    <Surface variant="navy">
      <Row>
        <Column fill>
          <Typography variant="small" color="inverseMuted">
            {t('homeSchool.review.queue')}
          </Typography>
          <Row align="baseline" gap="xs">
            <Typography variant="figure" color="inverse">
              {waitingCount}
            </Typography>
            <Typography variant="small" color="inverseMuted">
              {t('homeSchool.review.answerUnit', { count: waitingCount })}
            </Typography>
          </Row>
        </Column>
        <ActionButton isCompact variant="light" label={actionLabel} onPress={onPress} />
      </Row>
    </Surface>
  );
}
