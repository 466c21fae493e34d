import { StyleSheet, View } from 'react-native';

import { SkeletonFrame } from '../../components/ui';
import { GRID_COLUMN_COUNT } from '../../rules/photoGrid';
import { palette, radii, spacing } from '../../theme/tokens';
import { TILE_GAP } from './PhotoRow';

const ROW_COUNT = 3;

export function PhotoGridSkeleton() {
  return (
    <SkeletonFrame>
      <View style={styles.heading} />
      <View style={styles.grid}>
        {Array.from({ length: ROW_COUNT }, (_, row) => (
          <View key={row} style={styles.row}>
            {Array.from({ length: GRID_COLUMN_COUNT }, (_, column) => (
              <View key={column} style={styles.tile} />
            ))}
          </View>
        ))}
      </View>
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  heading: {
    width: '40%',
    height: spacing.lg,
    marginTop: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.track,
  },
  grid: { gap: TILE_GAP, borderRadius: radii.tile, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { flex: 1, aspectRatio: 1, backgroundColor: palette.track },
});
