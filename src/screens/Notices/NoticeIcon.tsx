import { IconTile } from '../../components/ui';
import type { Notice } from '../../services/notices';
import { sectionStyles } from '../../theme/sections';

export function NoticeIcon({ notice }: { notice: Notice }) {
  if (notice.urgent) return <IconTile icon="alert-circle" tone="red" />;
  if (notice.pinned) return <IconTile icon="bookmark" tone="navy" />;
  return <IconTile {...sectionStyles.notices} />;
}
