import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../../theme/tokens';
import { ActionButton, Column, IconTile, Typography, type IconName } from '../atoms';

export interface EmptyPlaceholderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyPlaceholder({
  icon,
  tone = 'navy',
  title,
  hint,
  action,
}: EmptyPlaceholderProps) {
  return (
    <Column align="center" gap="lg" style={styles.placeholder}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="xs">
        <Typography role="heading" variant="subheading" color="navy" align="center">
          {title}
        </Typography>
        <Typography color="muted" align="center">
          {hint}
        </Typography>
      </Column>
      {action && <ActionButton isCompact variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingVertical: 2 * spacing.xxl, paddingHorizontal: spacing.xl },
});
