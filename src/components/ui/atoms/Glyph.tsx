import Ionicons from '@expo/vector-icons/Ionicons';

import { palette } from '../../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control around it carries the label. */
export function Glyph({ name, size = 20, color = palette.text }: GlyphProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
