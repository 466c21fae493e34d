import type { IconName } from '../../components/ui';
import type { ThreadStatus } from '../../services/threads';
import type { Tone } from '../../theme/tokens';

export const THREAD_STATUSES: ThreadStatus[] = ['open', 'answered', 'closed'];

export const threadStatusStyles: Record<ThreadStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'time', tone: 'amber' },
  answered: { icon: 'checkmark-circle', tone: 'green' },
  closed: { icon: 'archive', tone: 'navy' },
};
