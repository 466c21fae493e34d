import { useCurrentUser } from '../../context/AccountContext';
import type { ReceiptTarget } from '../../services/receipts';
import { AcknowledgementCard } from './AcknowledgementCard';
import { ReceiptSummaryCard } from './ReceiptSummaryCard';

interface ReceiptPanelProps {
  target: ReceiptTarget;
  isUrgent: boolean;
}

/** Staff see which parents have read the item. A parent is asked to acknowledge an urgent one. */
export function ReceiptPanel({ target, isUrgent }: ReceiptPanelProps) {
  const { role } = useCurrentUser();
  if (role !== 'parent') return <ReceiptSummaryCard target={target} isUrgent={isUrgent} />;
  return isUrgent ? <AcknowledgementCard target={target} /> : null;
}
