import { useEffect, type ReactNode } from 'react';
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
import { RowGroup } from '../molecules';

const PULSE_DURATION_MS = 800;

/** Pulses grey shapes, and announces them as "Loading". */
export function SkeletonFrame({ children }: { children: ReactNode }) {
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
      style={[styles.frame, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

function SkeletonSummary() {
  return (
    <Row gap="md">
      <View style={styles.tile} />
      <Column fill gap="sm">
        <View style={[styles.line, { width: '55%' }]} />
        <View style={[styles.line, { width: '30%' }]} />
      </Column>
    </Row>
  );
}

export function SkeletonCards() {
  return (
    <SkeletonFrame>
      {[0, 1, 2].map((index) => (
        <Surface key={index}>
          <SkeletonSummary />
          <View style={styles.line} />
          <View style={[styles.line, { width: '70%' }]} />
        </Surface>
      ))}
    </SkeletonFrame>
  );
}

export function SkeletonRows() {
  return (
    <SkeletonFrame>
      <RowGroup>
        {[0, 1, 2, 3, 4].map((index) => (
          <View key={index} style={styles.row}>
            <SkeletonSummary />
          </View>
        ))}
      </RowGroup>
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md },
  row: { paddingVertical: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.tile, backgroundColor: palette.line },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: palette.line },
});
