import { useTranslation } from 'react-i18next';

import { formatDayAndTime } from '../../locales/format';
import type { ReceiptTarget } from '../../services/receipts';
import { ActionButton, Column, MessageBanner, Surface, Typography } from '../ui';
import { useAcknowledgement } from './queries';

export function AcknowledgementCard({ target }: { target: ReceiptTarget }) {
  const { t } = useTranslation();
  const { query, acknowledging } = useAcknowledgement(target);
  const acknowledgedAt = query.data?.acknowledgedAt;
  if (query.isPending) return null;
  if (acknowledgedAt) {
    const message = t('receipts.acknowledgedByYou', { time: formatDayAndTime(acknowledgedAt) });
    return <MessageBanner tone="green" icon="checkmark-circle" message={message} />;
  }
  // After a failed load the parent is asked too: a repeated acknowledgement changes nothing.
  return (
    <Surface variant="navy">
      <Column gap="xs">
        <Typography role="heading" variant="subheading" color="inverse">
          {t('receipts.askTitle')}
        </Typography>
        <Typography color="inverseMuted">{t('receipts.askHint')}</Typography>
      </Column>
      <ActionButton
        variant="light"
        icon="checkmark"
        label={t('receipts.acknowledge')}
        isBusy={acknowledging.isPending}
        onPress={acknowledging.mutate}
      />
    </Surface>
  );
}
