import { useTranslation } from 'react-i18next';

import { ActionButton, Column, MeterBar, Row, Typography } from '../../components/ui';
import { useOngoingTask } from '../../hooks/useOngoingTask';

interface RecordDownloadProgressProps {
  percent: number;
  onCancel: () => void;
}

/** Mounted while the archive downloads. Leaving the screen cancels the download, so it asks first. */
export function RecordDownloadProgress({ percent, onCancel }: RecordDownloadProgressProps) {
  const { t } = useTranslation();
  useOngoingTask({
    title: t('recordExport.leaveTitle'),
    message: t('recordExport.leaveHint'),
    confirmLabel: t('recordExport.leave'),
  });
  const progressText = t('recordExport.progress', { percent });
  return (
    <Column gap="sm">
      <Row spread>
        <Typography variant="label" color="navy">
          {progressText}
        </Typography>
        <ActionButton isCompact variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </Row>
      <MeterBar fraction={percent / 100} label={progressText} />
      <Typography variant="small" color="muted">
        {t('recordExport.progressHint')}
      </Typography>
    </Column>
  );
}
