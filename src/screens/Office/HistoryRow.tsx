import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, SummaryRow } from '../../components/ui';

/** Opens the audit log of one session, student or account. */
export function HistoryRow({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <SummaryRow
      leading={<IconTile icon="time" tone="navy" />}
      title={t('office.audit.history')}
      subtitle={t('office.home.auditHint')}
      onPress={() => navigate('OfficeAuditLog', { recordId })}
    />
  );
}
