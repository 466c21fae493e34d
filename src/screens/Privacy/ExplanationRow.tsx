import { Column, IconTile, Row, Typography, type IconName } from '../../components/ui';
import type { Tone } from '../../theme/tokens';

interface ExplanationRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

/** Unlike SummaryRow, it never shortens its text. */
export function ExplanationRow({ icon, tone, title, text }: ExplanationRowProps) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size={40} />
      <Column fill gap="xxs">
        <Typography variant="label">{title}</Typography>
        <Typography variant="small" color="muted">
          {text}
        </Typography>
      </Column>
    </Row>
  );
}
