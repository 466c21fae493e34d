import { View } from 'react-native';

import { tones, type Tone } from '../../../theme/tokens';
import { Glyph, type IconName } from './Glyph';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps) {
  const { foreground, tint } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}>
      <Glyph name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
