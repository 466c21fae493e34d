import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '../../../theme/tokens';
import { Glyph, Tappable, Typography, type IconName } from '../atoms';

interface MessageBannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function MessageBanner({
  message,
  tone = 'red',
  icon = 'alert-circle',
  action,
}: MessageBannerProps) {
  const { foreground, tint } = tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }]}>
      <Glyph name={icon} size={18} color={foreground} />
      <Typography variant="smallLabel" style={[styles.message, { color: foreground }]}>
        {message}
      </Typography>
      {action && (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <Typography
            variant="smallLabel"
            style={{ color: foreground, textDecorationLine: 'underline' }}>
            {action.label}
          </Typography>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
