import type { ReactNode } from 'react';

import { Column, Row, Typography } from '../../components/ui';

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** The head that the mission, answer and review cards share. */
export function CardHeading({ leading, title, detail, trailing }: CardHeadingProps) {
  return (
    <Row gap="md">
      {leading}
      <Column fill gap="xxs">
        <Typography role="heading" variant="label">
          {title}
        </Typography>
        <Typography variant="small" color="muted">
          {detail}
        </Typography>
      </Column>
      {trailing}
    </Row>
  );
}
