import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components/ui';
import type { Attachment } from '../../offline/attachments';
import { getAdapters } from '../../platform/adapters';
import { spacing } from '../../theme/tokens';

const MAX_VISIBLE_COUNT = 3;

/** The first photos of `photos`, uncropped, and "+N" for the rest. It fills a row. */
export function DraftPhotoPreview({ photos }: { photos: Attachment[] }) {
  const hiddenCount = photos.length - MAX_VISIBLE_COUNT;
  return (
    <>
      {photos.slice(0, MAX_VISIBLE_COUNT).map(({ id, local }) => (
        <Image
          key={id}
          alt=""
          source={local && getAdapters().files.getUri(local.path)}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.photo}
        />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <Tag tone="inverse" label={`+${hiddenCount}`} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  hiddenCount: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
