import { Column, Typography } from '../../components/ui';
import { formatPesos } from '../../locales/format';
import type { AllowanceContent } from '../../services/allowance';
import { formatAmounts } from './allowanceTexts';

/** The end of a row: a week's balance above what was paid and spent. */
export function WeekFigures({ entry }: { entry: AllowanceContent & { balance: number } }) {
  return (
    <Column align="flex-end" gap="xxs">
      <Typography variant="label" color="navy">
        {formatPesos(entry.balance)}
      </Typography>
      <Typography variant="small" color="muted">
        {formatAmounts(entry)}
      </Typography>
    </Column>
  );
}
