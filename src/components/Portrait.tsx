import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../theme/tokens';
import { RemoteImage } from './media/RemoteImage';
import { Typography } from './ui';

interface PortraitProps {
  /** Its first character is shown while there is no image. */
  name: string;
  tone: Tone;
  avatarUrl?: string;
  size?: number;
}

export function Portrait({ name, tone, avatarUrl, size = 40 }: PortraitProps) {
  const { foreground, tint } = tones[tone];
  const fontSize = Math.round(size * 0.38);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint },
      ]}>
      <Typography
        variant="label"
        allowFontScaling={false}
        style={{ color: foreground, fontSize, lineHeight: size }}>
        {[...name][0]?.toUpperCase()}
      </Typography>
      {avatarUrl !== undefined && <RemoteImage path={avatarUrl} style={styles.image} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
});
