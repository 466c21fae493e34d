import type { ReactNode } from 'react';

import { IconTile, Row, Typography, type IconName } from '../../components/ui';
import type { Tone } from '../../theme/tokens';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  trailing?: ReactNode;
}

export function CardHeading({ icon, tone, title, trailing }: CardHeadingProps) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Typography role="heading" variant="subheading" color="navy" style={{ flex: 1 }}>
        {title}
      </Typography>
      {trailing}
    </Row>
  );
}
