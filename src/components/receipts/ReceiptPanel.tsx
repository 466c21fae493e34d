interface ReceiptPanelProps {
  target: { targetType: 'update' | 'notice'; targetId: string };
  isUrgent: boolean;
}

export function ReceiptPanel(_props: ReceiptPanelProps) {
  return null;
}
