import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components/ui';
import { radii, tones, type Tone } from '../../theme/tokens';

export function WeekNumber({ weekNo, tone }: { weekNo: number; tone: Tone }) {
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.circle, { backgroundColor: tint }]}>
      <Typography variant="label" maxFontSizeMultiplier={1.2} style={{ color: foreground }}>
        {weekNo}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
