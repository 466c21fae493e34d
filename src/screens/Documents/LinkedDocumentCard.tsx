import { useTranslation } from 'react-i18next';

import { formatByteCount } from '../../components/media/formatByteCount';
import { ActionButton, Column, MeterBar, Row, Surface, Tag, Typography } from '../../components/ui';
import { joinDetails } from '../../locales/format';
import type { StudentDocument } from '../../services/documents';
import { spacing } from '../../theme/tokens';
import { describeOrigin } from './describeOrigin';
import { DOCUMENT_ICONS } from './documentTypes';
import { useDocumentFile } from './useDocumentFile';

/** The document that an alert or a link points to, above the list. */
export function LinkedDocumentCard({ document }: { document: StudentDocument }) {
  const { t } = useTranslation();
  const { openDocument, progress, isDownloading } = useDocumentFile(document);
  const { type, title, byteCount } = document;
  return (
    <Surface variant="navy" style={{ marginBottom: spacing.md }}>
      <Row>
        <Tag tone="inverse" icon={DOCUMENT_ICONS[type]} label={t(`documents.types.${type}`)} />
      </Row>
      <Column gap="xs">
        <Typography role="heading" variant="heading" color="inverse">
          {title}
        </Typography>
        <Typography variant="small" color="inverseMuted">
          {joinDetails(describeOrigin(document), formatByteCount(byteCount))}
        </Typography>
      </Column>
      {progress !== undefined && (
        <MeterBar isOnDark fraction={progress} label={t('media.downloading')} />
      )}
      <ActionButton
        variant="light"
        label={t('documents.open')}
        isBusy={isDownloading}
        onPress={openDocument}
      />
    </Surface>
  );
}
