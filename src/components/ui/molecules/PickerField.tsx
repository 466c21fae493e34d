import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radii, spacing } from '../../../theme/tokens';
import { Glyph, Tappable, Typography, type IconName } from '../atoms';
import { FieldFrame } from './LabeledInput';

interface PickerFieldProps {
  label: string;
  valueText: string;
  onPress: () => void;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** A picker that opens in place, under the field. */
  children?: ReactNode;
}

/** A form field whose value is chosen in a sheet or a picker. */
export function PickerField({
  label,
  valueText,
  onPress,
  icon = 'chevron-down',
  error,
  hint,
  children,
}: PickerFieldProps) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Tappable
        aria-label={`${label}: ${valueText}`}
        accessibilityHint={error ?? hint}
        onPress={() => onPress()}
        style={styles.control}>
        <Typography variant="post" style={styles.value}>
          {valueText}
        </Typography>
        <Glyph name={icon} size={18} color={palette.muted} />
      </Tappable>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: palette.page,
  },
  value: { flex: 1 },
});
