import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useUploadState, type Attachment } from '../../offline/attachments';
import { getAdapters } from '../../platform/adapters';
import { buildMediaPath } from '../../services/media';
import { palette, radii, sizes, spacing } from '../../theme/tokens';
import { Glyph, MeterBar, Tappable, Typography } from '../ui';
import { RemoteImage } from './RemoteImage';

interface AttachmentGridProps {
  attachments: Attachment[];
  onAdd?: () => void;
  /** Picked images are still being converted. A spinner replaces the add button. */
  isAdding?: boolean;
  onRemove?: (attachment: Attachment) => void;
  onRetry?: (attachment: Attachment) => void;
  /** Controls of the form's own, mounted in the attachment's cell after its tile. */
  renderControls?: (attachment: Attachment, number: number) => ReactNode;
}

/** The images of a draft or an unsent item, each with its upload progress. */
export function AttachmentGrid({
  attachments,
  onAdd,
  isAdding,
  renderControls,
  ...tileProps
}: AttachmentGridProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {attachments.map((attachment, index) => (
        <View key={attachment.id} style={styles.cell}>
          <AttachmentTile attachment={attachment} number={index + 1} {...tileProps} />
          {renderControls?.(attachment, index + 1)}
        </View>
      ))}
      {onAdd && (
        <View style={styles.cell}>
          <Tappable
            aria-label={isAdding ? t('media.preparing') : t('media.addPhoto')}
            disabled={isAdding}
            onPress={onAdd}
            style={[styles.tile, styles.centered]}>
            {isAdding ? (
              <ActivityIndicator aria-hidden color={palette.navy} />
            ) : (
              <Glyph name="camera-outline" size={26} color={palette.muted} />
            )}
          </Tappable>
        </View>
      )}
    </View>
  );
}

interface AttachmentTileProps extends Pick<AttachmentGridProps, 'onRemove' | 'onRetry'> {
  attachment: Attachment;
  number: number;
}

function AttachmentTile({ attachment, number, onRemove, onRetry }: AttachmentTileProps) {
  const { t } = useTranslation();
  const upload = useUploadState(attachment.id);
  const { local, key } = attachment;
  return (
    <View style={styles.tile}>
      {local ? (
        <Image
          alt=""
          source={getAdapters().files.getUri(local.path)}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        key && <RemoteImage path={buildMediaPath(key)} style={StyleSheet.absoluteFill} />
      )}
      {upload?.status === 'uploading' && (
        <View style={[styles.centered, styles.scrim]}>
          <MeterBar isOnDark fraction={upload.fraction} label={t('media.uploading')} />
        </View>
      )}
      {upload?.status === 'failed' && onRetry && (
        <Tappable onPress={() => onRetry(attachment)} style={[styles.centered, styles.scrim]}>
          <Glyph name="refresh" color={palette.inverse} />
          <Typography variant="smallLabel" color="inverse" align="center">
            {t('common.retry')}
          </Typography>
        </Tappable>
      )}
      {onRemove && (
        <Tappable
          aria-label={t('media.removePhoto', { number })}
          onPress={() => onRemove(attachment)}
          style={styles.remove}>
          <View style={styles.removeMark}>
            <Glyph name="close" size={14} color={palette.inverse} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  tile: {
    aspectRatio: 1,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  scrim: { flex: 1, padding: spacing.md, backgroundColor: palette.scrim },
  remove: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: palette.scrim },
});
