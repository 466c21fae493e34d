import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { palette, radii, spacing } from '../../../theme/tokens';
import { Column, Row, Surface } from '../atoms';

const PULSE_DURATION_MS = 800;

export function SkeletonCards() {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, pulseStyle]}>
      {[0, 1, 2].map((index) => (
        <Surface key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column fill gap="sm">
              <View style={[styles.line, { width: '55%' }]} />
              <View style={[styles.line, { width: '30%' }]} />
            </Column>
          </Row>
          <View style={styles.line} />
          <View style={[styles.line, { width: '70%' }]} />
        </Surface>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.tile, backgroundColor: palette.line },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: palette.line },
});
