import { useTranslation } from 'react-i18next';

import { formatAuthorName } from '../locales/names';
import type { Author, Role } from '../services/account';
import type { Tone } from '../theme/tokens';
import { Portrait } from './Portrait';
import { Column, Row, Tag, Typography } from './ui';

const ROLE_TONES: Record<Role, Tone> = {
  parent: 'brand',
  korean_teacher: 'green',
  foreign_teacher: 'blue',
  admin: 'navy',
};

export function AuthorPortrait({ author, size }: { author: Author; size?: number }) {
  return (
    <Portrait
      name={formatAuthorName(author)}
      tone={ROLE_TONES[author.role]}
      avatarUrl={author.avatarUrl}
      size={size}
    />
  );
}

export function RoleTag({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Tag tone={ROLE_TONES[role]} label={t(`common.roles.${role}`)} />;
}

/** The head of a post: portrait, name, role badge and a line such as the time. */
export function AuthorLine({ author, detail }: { author: Author; detail: string }) {
  return (
    <Row gap="md">
      <AuthorPortrait author={author} />
      <Column fill gap="xxs">
        <Row wrap gap="xs">
          <Typography variant="label" numberOfLines={1} style={{ flexShrink: 1 }}>
            {formatAuthorName(author)}
          </Typography>
          <RoleTag role={author.role} />
        </Row>
        <Typography variant="small" color="muted">
          {detail}
        </Typography>
      </Column>
    </Row>
  );
}
