import { Surface, Typography } from '../../components/ui';
import { formatPesos } from '../../locales/format';

/** A labelled amount for a wrapping row. A long amount widens its tile and is never cut. */
export function AmountTile({ label, amount }: { label: string; amount: number }) {
  return (
    <Surface accessible variant="inset" style={{ flexGrow: 1, minWidth: '30%' }}>
      <Typography variant="small" color="muted">
        {label}
      </Typography>
      <Typography variant="subheading" color="navy">
        {formatPesos(amount)}
      </Typography>
    </Surface>
  );
}
