import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { i18n } from '../../locales';
import { queryClient } from '../../offline/queryCache';
import {
  acknowledgeUrgentItem,
  fetchAcknowledgement,
  listReceipts,
  remindParents,
  type ReceiptTarget,
} from '../../services/receipts';
import { showSuccess } from '../feedback';

export function useReceipts(target: ReceiptTarget) {
  const { query, items } = usePagedQuery({
    queryKey: ['receipts', target.targetId],
    fetchPage: (cursor) => listReceipts({ ...target, cursor }),
    refreshOn: [target.targetType],
  });
  return { query, receipts: items, counts: query.data?.pages[0]?.counts };
}

/** Reminds the parent with `parentId`, or without it every parent who can be reminded. */
export function useReminder(target: ReceiptTarget, parentId?: string) {
  return useApiMutation({
    send: () => remindParents({ ...target, parentId }),
    refreshes: [target.targetType],
    onSuccess: ({ remindedCount: count }) =>
      showSuccess(
        count > 0 ? i18n.t('receipts.didRemind', { count }) : i18n.t('receipts.nobodyToRemind')
      ),
  });
}

export function useAcknowledgement(target: ReceiptTarget) {
  const queryKey = ['acknowledgement', target.targetId];
  const query = useApiQuery({
    queryKey,
    fetchData: () => fetchAcknowledgement(target),
    refreshOn: [target.targetType],
  });
  const acknowledging = useApiMutation({
    send: () => acknowledgeUrgentItem(target),
    refreshes: [target.targetType, 'alert'],
    successMessage: i18n.t('receipts.didAcknowledge'),
    onSuccess: (acknowledgement) => queryClient.setQueryData(queryKey, acknowledgement),
  });
  return { query, acknowledging };
}
