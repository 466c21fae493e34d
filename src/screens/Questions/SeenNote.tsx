import { useTranslation } from 'react-i18next';

import { Glyph, Row, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { formatAge } from '../../locales/format';
import type { Thread } from '../../services/threads';
import { palette } from '../../theme/tokens';

/** Tells a parent who waits for an answer whether staff have opened the thread. */
export function SeenNote({ thread, hidesTime }: { thread: Thread; hidesTime?: boolean }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { needsAnswer, seenAt } = thread;
  if (role !== 'parent' || !needsAnswer) return null;
  const color = seenAt ? 'green' : 'muted';

  function describeState() {
    if (!seenAt) return t('questions.notSeen');
    return hidesTime ? t('questions.seen') : t('questions.seenAt', { time: formatAge(seenAt) });
  }

  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Glyph name={seenAt ? 'checkmark-done' : 'checkmark'} size={16} color={palette[color]} />
      <Typography variant="small" color={color} style={{ flexShrink: 1 }}>
        {describeState()}
      </Typography>
    </Row>
  );
}
