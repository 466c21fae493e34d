import { StyleSheet, View } from 'react-native';

import { palette, radii, tones } from '../../../theme/tokens';

interface MeterBarProps {
  fraction: number;
  label: string;
  isOnDark?: boolean;
}

export function MeterBar({ fraction, label, isOnDark }: MeterBarProps) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.bar,
        styles.track,
        { backgroundColor: isOnDark ? tones.inverse.tint : palette.line },
      ]}>
      <View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: isOnDark ? palette.highlight : palette.brandFill,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
  track: { alignSelf: 'stretch' },
});
