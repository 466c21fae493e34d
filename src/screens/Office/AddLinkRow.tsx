import { ActivityIndicator } from 'react-native';

import { IconTile, SummaryRow } from '../../components/ui';
import { palette } from '../../theme/tokens';

interface AddLinkRowProps {
  label: string;
  hint?: string;
  isBusy: boolean;
  onPress: () => void;
}

export function AddLinkRow({ label, hint, isBusy, onPress }: AddLinkRowProps) {
  return (
    <SummaryRow
      aria-label={label}
      leading={<IconTile icon="add" tone="brand" size={40} />}
      title={label}
      subtitle={hint}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={palette.muted} /> : null}
      disabled={isBusy}
      onPress={onPress}
    />
  );
}
