import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../locales/format';
import { palette, spacing } from '../../theme/tokens';
import { Column, Glyph, IconTile, MeterBar, Row, Tappable, Typography } from '../ui';
import { formatByteCount } from './formatByteCount';
import { useFileOpener, type RemoteFile } from './useFileOpener';

interface FileRowProps {
  file: RemoteFile;
  byteCount?: number;
  /** Replaces the file name. */
  title?: string;
  /** Shown before the size, such as a date. */
  detail?: string;
  leading?: ReactNode;
  /** A control of its own, placed beside the tappable area. */
  action?: ReactNode;
  /** Replaces the default action, which is to download the file and open the share sheet. */
  onPress?: () => void;
}

/** A file that a tap downloads and opens. It belongs in a RowGroup or a Surface. */
export function FileRow(props: FileRowProps) {
  const { file, byteCount, title = file.fileName, detail, leading, action, onPress } = props;
  const { t } = useTranslation();
  const { openFile, progress, isDownloading, isStored } = useFileOpener(file);
  const subtitle = joinDetails(detail, byteCount !== undefined && formatByteCount(byteCount));
  const icon = file.mime.startsWith('image/') ? 'image' : 'document-text';

  return (
    <Row gap="xs">
      <Tappable
        aria-busy={isDownloading}
        onPress={() => isDownloading || (onPress ?? openFile)()}
        style={styles.content}>
        {leading ?? <IconTile icon={icon} tone="navy" />}
        <Column fill gap="xs">
          <Typography variant="label" numberOfLines={2}>
            {title}
          </Typography>
          {subtitle !== '' && (
            <Typography variant="small" color="muted" numberOfLines={2}>
              {subtitle}
            </Typography>
          )}
          {progress !== undefined && (
            <MeterBar fraction={progress} label={t('media.downloading')} />
          )}
          {isStored && <OfflineMark />}
        </Column>
        {!action && !isStored && <Glyph name="download-outline" color={palette.muted} />}
      </Tappable>
      {action}
    </Row>
  );
}

function OfflineMark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Glyph name="checkmark-circle" size={14} color={palette.green} />
      <Typography variant="caption" color="green" style={styles.markText}>
        {t('media.availableOffline')}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  markText: { flexShrink: 1 },
});
