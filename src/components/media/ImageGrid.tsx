import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildMediaPath } from '../../services/media';
import { palette, radii, spacing } from '../../theme/tokens';
import { Tappable, Typography } from '../ui';
import { RemoteImage } from './RemoteImage';

const MAX_VISIBLE_COUNT = 3;

interface ImageGridProps {
  imageKeys: string[];
  /** `feature` is one, two, or one large with two small. `strip` is a row of three squares. */
  variant?: 'feature' | 'strip';
}

/** Shows the first three images and "+N" for the rest. A tap opens the viewer. */
export function ImageGrid({ imageKeys, variant = 'feature' }: ImageGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = imageKeys.length;
  if (count === 0) return null;

  function renderTile(index: number, flex = 1) {
    const imageKey = imageKeys[index];
    const hiddenCount = index === MAX_VISIBLE_COUNT - 1 ? count - MAX_VISIBLE_COUNT : 0;
    if (imageKey === undefined) return <View style={{ flex }} />;
    return (
      <Tappable
        aria-label={t('media.photoNumber', { number: index + 1, count })}
        onPress={() => navigation.navigate('PhotoViewer', { imageKeys, initialIndex: index })}
        style={[{ flex }, variant === 'strip' && styles.square]}>
        <RemoteImage path={buildMediaPath(imageKey)} style={StyleSheet.absoluteFill} />
        {hiddenCount > 0 && (
          <View style={styles.overflow}>
            <Typography variant="heading" color="inverse">{`+${hiddenCount}`}</Typography>
          </View>
        )}
      </Tappable>
    );
  }

  if (variant === 'strip') {
    return (
      <View style={styles.strip}>
        {renderTile(0)}
        {renderTile(1)}
        {renderTile(2)}
      </View>
    );
  }
  return (
    <View style={[styles.feature, { aspectRatio: count === 2 ? 2 : 1.4 }]}>
      {renderTile(0, count > 2 ? 2 : 1)}
      {count === 2 && renderTile(1)}
      {count > 2 && (
        <View style={styles.smallColumn}>
          {renderTile(1)}
          {renderTile(2)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', gap: 3, borderRadius: radii.tile, overflow: 'hidden' },
  smallColumn: { flex: 1, gap: 3 },
  strip: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  square: { aspectRatio: 1, borderRadius: radii.tile, overflow: 'hidden' },
  overflow: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.scrim,
  },
});
