import { Column, Row, Tag, Typography } from '../../components/ui';

interface NavyHeadingProps {
  label: string;
  title: string;
  tag?: string;
}

/** The top of a navy card: a small label and a tag, above a title. */
export function NavyHeading({ label, title, tag }: NavyHeadingProps) {
  return (
    <Column gap="sm">
      <Row spread>
        <Typography color="inverseMuted" style={{ flexShrink: 1 }}>
          {label}
        </Typography>
        {tag !== undefined && <Tag tone="inverse" label={tag} />}
      </Row>
      <Typography role="heading" variant="heading" color="inverse">
        {title}
      </Typography>
    </Column>
  );
}
