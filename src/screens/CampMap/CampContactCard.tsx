import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '../../components/externalUrl';
import { ActionButton, Column, IconTile, Row, Surface, Typography } from '../../components/ui';
import { buildPhoneUrl } from '../../rules/links';
import type { Session } from '../../services/students';

/** A shorter distance is shown with one decimal. */
const MIN_ROUNDED_DISTANCE_KM = 10;

function formatDistance(distanceKm: number) {
  return distanceKm.toLocaleString('en-US', {
    maximumFractionDigits: distanceKm < MIN_ROUNDED_DISTANCE_KM ? 1 : 0,
  });
}

export function CampContactCard({
  session,
  distanceKm,
}: {
  session: Session;
  distanceKm?: number;
}) {
  const { t } = useTranslation();
  const { name, address, emergencyPhone } = session;
  const phoneUrl = buildPhoneUrl(emergencyPhone);
  return (
    <Surface>
      <Row gap="md" align="flex-start">
        <IconTile icon="location" tone="green" />
        <Column fill gap="xxs">
          <Typography role="heading" variant="subheading" color="navy">
            {name}
          </Typography>
          <Typography selectable variant="small" color="muted">
            {address || t('campMap.noAddress')}
          </Typography>
          {distanceKm !== undefined && (
            <Typography role="status" variant="smallLabel" color="green">
              {t('campMap.distance', { distance: formatDistance(distanceKm) })}
            </Typography>
          )}
        </Column>
      </Row>
      <Surface variant="inset">
        <Row spread wrap>
          <Column gap="xxs" style={{ flexShrink: 1 }}>
            <Typography variant="small" color="muted">
              {t('campMap.emergencyPhone')}
            </Typography>
            <Typography selectable variant="label">
              {emergencyPhone || t('campMap.noPhone')}
            </Typography>
          </Column>
          {phoneUrl !== undefined && (
            <ActionButton
              isCompact
              icon="call"
              label={t('campMap.call')}
              accessibilityLabel={t('campMap.callLabel', { phone: emergencyPhone })}
              onPress={() => openExternalUrl(phoneUrl, t('campMap.callFailed'))}
            />
          )}
        </Row>
      </Surface>
    </Surface>
  );
}
