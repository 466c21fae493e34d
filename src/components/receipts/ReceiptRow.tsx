import { useTranslation } from 'react-i18next';

import { formatAge, formatDay, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { ParentReceipt, ReceiptTarget } from '../../services/receipts';
import { Portrait } from '../Portrait';
import { IconAction, SummaryRow, Tag } from '../ui';
import { useReminder } from './queries';

export function ReceiptRow({ target, receipt }: { target: ReceiptTarget; receipt: ParentReceipt }) {
  const { t } = useTranslation();
  const { parentId, displayName, avatarUrl, completed, remindable, remindedAt } = receipt;
  const reminder = useReminder(target, parentId);
  const readAt = receipt.acknowledgedAt ?? receipt.openedAt;
  const timeText =
    remindedAt && !completed
      ? t('receipts.remindedAt', { time: formatAge(remindedAt, formatDay) })
      : readAt && formatAge(readAt, formatDay);
  return (
    <SummaryRow
      leading={<Portrait name={displayName} tone="brand" avatarUrl={avatarUrl} />}
      title={displayName}
      subtitle={joinDetails(receipt.children.map(formatStudentName).join(', '), timeText)}
      trailing={<ReceiptStatusTag receipt={receipt} />}
      action={
        remindable && (
          <IconAction
            variant="tinted"
            icon="notifications-outline"
            label={t('receipts.remindOne', { name: displayName })}
            disabled={reminder.isPending}
            onPress={reminder.mutate}
          />
        )
      }
    />
  );
}

function ReceiptStatusTag({ receipt }: { receipt: ParentReceipt }) {
  const { t } = useTranslation();
  if (receipt.acknowledgedAt) return <Tag tone="green" label={t('receipts.acknowledged')} />;
  if (!receipt.openedAt) return <Tag label={t('receipts.unopened')} />;
  return <Tag tone={receipt.completed ? 'green' : 'amber'} label={t('receipts.opened')} />;
}
