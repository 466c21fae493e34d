import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { ReceiptTarget } from '../../services/receipts';
import { spacing } from '../../theme/tokens';
import {
  ActionButton,
  CardFallback,
  Column,
  MeterBar,
  ModalSheet,
  Row,
  Separator,
  Surface,
  Typography,
} from '../ui';
import { useReceipts, useReminder } from './queries';
import { ReceiptRow } from './ReceiptRow';

/** One family fits in the card. A longer list opens in a sheet. */
const MAX_INLINE_PARENT_COUNT = 2;

export function ReceiptSummaryCard({
  target,
  isUrgent,
}: {
  target: ReceiptTarget;
  isUrgent: boolean;
}) {
  const { t } = useTranslation();
  const { query, receipts, counts } = useReceipts(target);
  const reminder = useReminder(target);
  const [isListOpen, setIsListOpen] = useState(false);
  const title = isUrgent ? t('receipts.acknowledgedTitle') : t('receipts.openedTitle');

  if (!counts) {
    return (
      <Surface>
        <CardHeading title={t('receipts.listTitle')} />
        <CardFallback query={query} />
      </Surface>
    );
  }

  const { parentCount, openedCount, acknowledgedCount, remindableCount } = counts;
  if (parentCount <= MAX_INLINE_PARENT_COUNT) {
    return (
      <Surface style={{ gap: 0, paddingBottom: spacing.xs }}>
        <CardHeading title={t('receipts.listTitle')} />
        {parentCount === 0 && (
          <Typography color="muted" style={{ paddingVertical: spacing.md }}>
            {t('receipts.noParents')}
          </Typography>
        )}
        {receipts.map((receipt) => (
          <ReceiptRow key={receipt.parentId} target={target} receipt={receipt} />
        ))}
      </Surface>
    );
  }

  const completedCount = isUrgent ? acknowledgedCount : openedCount;
  const remindButton = remindableCount > 0 && (
    <ActionButton
      icon="notifications-outline"
      label={t('receipts.remindRest', { count: remindableCount })}
      isBusy={reminder.isPending}
      onPress={reminder.mutate}
    />
  );
  return (
    <Surface>
      <Column gap="xxs">
        <CardHeading title={title} />
        <Row wrap align="baseline">
          <Typography variant="figure" color="navy">
            {completedCount}
          </Typography>
          <Typography color="muted">{t('receipts.ofTotal', { count: parentCount })}</Typography>
        </Row>
      </Column>
      <MeterBar label={title} fraction={completedCount / parentCount} />
      {isUrgent && openedCount > acknowledgedCount && (
        <Typography variant="small" color="muted">
          {t('receipts.openedOnly', { count: openedCount - acknowledgedCount })}
        </Typography>
      )}
      <Column gap="sm">
        <ActionButton
          variant="secondary"
          label={t('receipts.showList')}
          onPress={() => setIsListOpen(true)}
        />
        {remindButton}
      </Column>
      <ModalSheet
        hasOwnScrolling
        isOpen={isListOpen}
        title={t('receipts.listTitle')}
        footer={remindButton}
        onClose={() => setIsListOpen(false)}>
        <Typography variant="small" color="muted">
          {t('receipts.reminderHint')}
        </Typography>
        <FlatList
          data={receipts}
          keyExtractor={({ parentId }) => parentId}
          ItemSeparatorComponent={Separator}
          renderItem={({ item }) => <ReceiptRow target={target} receipt={item} />}
          onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        />
      </ModalSheet>
    </Surface>
  );
}

function CardHeading({ title }: { title: string }) {
  return (
    <Typography role="heading" variant="smallLabel" color="muted">
      {title}
    </Typography>
  );
}
