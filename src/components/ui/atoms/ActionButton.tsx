import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, spacing, tones } from '../../../theme/tokens';
import { Glyph, type IconName } from './Glyph';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { background: palette.brandFill, color: 'inverse' },
  secondary: { background: tones.navy.tint, color: 'navy' },
  /** For the navy card. */
  light: { background: palette.card, color: 'navy' },
  danger: { background: tones.red.tint, color: 'red' },
  text: { background: 'transparent', color: 'brand' },
  quiet: { background: 'transparent', color: 'muted' },
} as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** For a label that repeats on the screen, such as "Edit" in each row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isBusy, disabled, style } = props;
  const { background, color } = VARIANTS[variant];
  const isBare = background === 'transparent';
  return (
    <Tappable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || isBare) && styles.compact,
        isBare && styles.bare,
        { backgroundColor: background },
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Glyph name={icon} size={isBare ? 16 : 18} color={palette[color]} />
      )}
      <Typography
        variant={isBare && isCompact ? 'smallLabel' : 'label'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  bare: { paddingHorizontal: 0, gap: spacing.xs },
  label: { flexShrink: 1 },
});
