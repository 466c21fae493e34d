import { Column, Row, Typography } from '../../components/ui';

/** Labels with their values. An empty value shows a dash. */
export function FactList({ facts }: { facts: [label: string, value: string | undefined][] }) {
  return (
    <Column gap="sm">
      {facts.map(([label, value]) => (
        <Row key={label} gap="lg" align="flex-start">
          <Typography color="muted" style={{ maxWidth: '50%' }}>
            {label}
          </Typography>
          <Typography selectable align="right" style={{ flex: 1, minWidth: 0 }}>
            {value || '–'}
          </Typography>
        </Row>
      ))}
    </Column>
  );
}
