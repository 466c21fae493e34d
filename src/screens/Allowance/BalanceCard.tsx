import { useTranslation } from 'react-i18next';

import { Column, Row, Surface, Typography } from '../../components/ui';
import { formatPesos, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { AllowanceLedger } from '../../services/allowance';
import { AmountTile } from './AmountTile';
import { SpendingChart } from './SpendingChart';

export function BalanceCard({ ledger }: { ledger: AllowanceLedger }) {
  const { t } = useTranslation();
  const label = joinDetails(formatStudentName(ledger.student), t('allowance.currentBalance'));
  const balance = formatPesos(ledger.balance);
  return (
    <Surface>
      <Column accessible role="status" aria-label={`${label} ${balance}`} gap="xxs">
        <Typography variant="small" color="muted">
          {label}
        </Typography>
        <Typography variant="figure" color="navy">
          {balance}
        </Typography>
      </Column>
      <Row wrap>
        <AmountTile label={t('allowance.paid')} amount={ledger.totalPaid} />
        <AmountTile label={t('allowance.spent')} amount={ledger.totalSpent} />
      </Row>
      {ledger.entries.length > 0 && <SpendingChart entries={ledger.entries} />}
    </Surface>
  );
}
