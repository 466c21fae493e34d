import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette, radii, spacing } from '../../../theme/tokens';

interface SurfaceProps extends ViewProps {
  /** A screen has at most one navy card. `inset` is a grey box inside a white card. */
  variant?: 'card' | 'navy' | 'inset';
}

export function Surface({ variant = 'card', style, ...props }: SurfaceProps) {
  return <View style={[styles.base, styles[variant], style]} {...props} />;
}

const styles = StyleSheet.create({
  base: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  card: { backgroundColor: palette.card },
  navy: { backgroundColor: palette.navy, padding: spacing.xl },
  inset: {
    backgroundColor: palette.page,
    borderRadius: radii.tile,
    padding: spacing.md,
    gap: spacing.xs,
  },
});
