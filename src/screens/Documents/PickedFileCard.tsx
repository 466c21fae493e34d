import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatByteCount } from '../../components/media/formatByteCount';
import { PDF_MIME } from '../../components/media/pickPdf';
import {
  Column,
  IconAction,
  IconTile,
  MessageBanner,
  MeterBar,
  Row,
  Surface,
  Typography,
} from '../../components/ui';
import { describeError } from '../../locales/errorMessage';
import { joinDetails } from '../../locales/format';
import { useUploadState, type Attachment } from '../../offline/attachments';
import { getAdapters } from '../../platform/adapters';
import { isRetryable } from '../../services/apiError';
import { radii } from '../../theme/tokens';

const PREVIEW_SIZE = 56;

interface PickedFileCardProps {
  attachment: Attachment;
  /** The file cannot be changed while the document is being saved. */
  isLocked: boolean;
  onChange: () => void;
  onRetry: () => void;
}

/** The file of a draft, with the progress or the failure of its upload. */
export function PickedFileCard({ attachment, isLocked, onChange, onRetry }: PickedFileCardProps) {
  const { t } = useTranslation();
  const upload = useUploadState(attachment.id);
  const { local } = attachment;
  if (!local) return null;
  const isUploading = upload?.status === 'uploading';

  return (
    <Column gap="sm">
      <Surface variant="inset">
        <Row gap="md">
          {local.mime === PDF_MIME ? (
            <IconTile icon="document-text" tone="navy" size={PREVIEW_SIZE} />
          ) : (
            <Image
              alt=""
              source={getAdapters().files.getUri(local.path)}
              cachePolicy="memory"
              style={styles.preview}
            />
          )}
          <Column fill gap="xs">
            <Typography variant="label" numberOfLines={1} ellipsizeMode="middle">
              {local.name}
            </Typography>
            <Typography variant="small" color="muted">
              {joinDetails(formatByteCount(local.byteCount), isUploading && t('media.uploading'))}
            </Typography>
            {isUploading && <MeterBar fraction={upload.fraction} label={t('media.uploading')} />}
          </Column>
          <IconAction
            icon="swap-horizontal"
            label={t('documents.changeFile')}
            disabled={isLocked}
            onPress={onChange}
          />
        </Row>
      </Surface>
      {upload?.status === 'failed' &&
        (isRetryable(upload.error) ? (
          <MessageBanner
            message={t('documents.uploadFailed')}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        ) : (
          <MessageBanner message={describeError(upload.error)} />
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.tile },
});
