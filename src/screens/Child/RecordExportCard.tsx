import { useTranslation } from 'react-i18next';

import { formatByteCount } from '../../components/media/formatByteCount';
import { ActionButton, CardFallback, Column, Row, Surface, Typography } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatFamiliarName } from '../../locales/names';
import { fetchRecordExportSummary, type RecordExportSummary } from '../../services/recordExport';
import type { Student } from '../../services/students';
import { CardHeading } from './CardHeading';
import { RecordDownloadProgress } from './RecordDownloadProgress';
import { useRecordDownload } from './useRecordDownload';

const COUNT_FIELDS = ['photoCount', 'updateCount', 'missionCount', 'documentCount'] as const;

export function RecordExportCard({ student }: { student: Student }) {
  const { t } = useTranslation();
  const query = useApiQuery({
    queryKey: ['record-export', student.id],
    fetchData: () => fetchRecordExportSummary(student.id),
    refreshOn: ['student', 'session', 'photo', 'photo_batch', 'update', 'mission', 'document'],
  });
  return (
    <Surface>
      <CardHeading icon="archive" tone="navy" title={t('recordExport.title')} />
      <Typography color="muted">
        {t('recordExport.hint', { name: formatFamiliarName(student) })}
      </Typography>
      {query.data ? (
        <>
          <RecordCounts summary={query.data} />
          <DownloadControls studentId={student.id} summary={query.data} />
        </>
      ) : (
        <CardFallback query={query} />
      )}
    </Surface>
  );
}

function RecordCounts({ summary }: { summary: RecordExportSummary }) {
  const { t } = useTranslation();
  return (
    <Surface variant="inset">
      <Row wrap align="flex-start">
        {COUNT_FIELDS.map((field) => (
          <Column key={field} accessible align="center" style={{ flexGrow: 1 }}>
            <Typography variant="heading" color="navy">
              {summary[field]}
            </Typography>
            <Typography variant="caption" color="muted" align="center">
              {t(`recordExport.${field}`)}
            </Typography>
          </Column>
        ))}
      </Row>
    </Surface>
  );
}

function DownloadControls(props: { studentId: string; summary: RecordExportSummary }) {
  const { studentId, summary } = props;
  const { t } = useTranslation();
  const { percent, startDownload, cancelDownload, shareAgain } = useRecordDownload(studentId);
  if (percent !== undefined)
    return <RecordDownloadProgress percent={percent} onCancel={cancelDownload} />;
  if (shareAgain) {
    return (
      <Column gap="sm">
        <ActionButton icon="share-outline" label={t('recordExport.share')} onPress={shareAgain} />
        <Typography variant="small" color="muted">
          {t('recordExport.shareHint')}
        </Typography>
      </Column>
    );
  }
  return (
    <ActionButton
      icon="download-outline"
      label={t('recordExport.download', { size: formatByteCount(summary.byteCount) })}
      onPress={() => startDownload(summary)}
    />
  );
}
