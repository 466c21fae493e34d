import { StyleSheet } from 'react-native';

import { palette, radii, sizes, tones } from '../../../theme/tokens';
import { Glyph, type IconName } from './Glyph';
import { Tappable } from './Tappable';

const VARIANTS = {
  card: { background: palette.card, color: palette.text },
  plain: { background: 'transparent', color: palette.muted },
  tinted: { background: tones.brand.tint, color: palette.brand },
  primary: { background: palette.brandFill, color: palette.inverse },
  /** For a photo or a video. */
  overlay: { background: palette.overlayControl, color: palette.inverse },
};

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, variant = 'card', disabled }: IconActionProps) {
  const { background, color } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.circle, { backgroundColor: background }]}>
      <Glyph name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
