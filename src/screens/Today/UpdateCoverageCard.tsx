import { useTranslation } from 'react-i18next';

import { ActionButton, Column, MeterBar, Row, Surface, Tag, Typography } from '../../components/ui';
import { spacing } from '../../theme/tokens';

interface UpdateCoverageCardProps {
  updatedCount: number;
  childCount: number;
  action?: { label: string; onPress: () => void };
}

/** How many of the children at camp have an update today. */
export function UpdateCoverageCard({ updatedCount, childCount, action }: UpdateCoverageCardProps) {
  const { t } = useTranslation();
  if (childCount === 0) {
    return (
      <Surface variant="navy" style={{ gap: spacing.xs }}>
        <Typography variant="subheading" color="inverse">
          {t('today.noCampTitle')}
        </Typography>
        <Typography color="inverseMuted">{t('today.noCampHint')}</Typography>
      </Surface>
    );
  }
  return (
    <Surface variant="navy">
      <Column gap="xs">
        <Typography color="inverseMuted">{t('today.coverageTitle')}</Typography>
        <Row spread>
          <Row align="baseline">
            <Typography variant="figure" color="inverse">
              {updatedCount}
            </Typography>
            <Typography color="inverseMuted">
              {t('today.coverageTotal', { count: childCount })}
            </Typography>
          </Row>
          {updatedCount === childCount && (
            <Tag tone="inverse" icon="checkmark-circle" label={t('today.allUpdated')} />
          )}
        </Row>
      </Column>
      <MeterBar isOnDark fraction={updatedCount / childCount} label={t('today.coverageTitle')} />
      {action && (
        <ActionButton
          isCompact
          variant="light"
          icon="create-outline"
          {...action}
          style={{ marginTop: spacing.xs }}
        />
      )}
    </Surface>
  );
}
