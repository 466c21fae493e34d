import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../../theme/tokens';
import { Glyph, type IconName } from './Glyph';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Glyph name={icon} size={13} color={foreground} />}
      <Typography variant="caption" style={{ color: foreground }}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
