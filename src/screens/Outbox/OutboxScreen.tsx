import { useTranslation } from 'react-i18next';

import { OutboxCard } from '../../components/OutboxCard';
import { EmptyPlaceholder, ScrollLayout } from '../../components/ui';
import { useOutboxItems } from '../../offline/outbox';

/** Lists every unsent item, including one whose record has since been removed. */
export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useOutboxItems();
  return (
    <ScrollLayout title={t('common.outbox.title')}>
      {items.map((item) => (
        <OutboxCard key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <EmptyPlaceholder
          icon="checkmark-done"
          tone="green"
          title={t('common.outbox.emptyTitle')}
          hint={t('common.outbox.emptyHint')}
        />
      )}
    </ScrollLayout>
  );
}
