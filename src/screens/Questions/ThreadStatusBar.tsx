import { useTranslation } from 'react-i18next';

import { ActionButton, Row, showConfirmation, showMenu, Tag } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ThreadPermissions } from '../../rules/threadPermissions';
import { setThreadStatus, type Thread, type ThreadStatus } from '../../services/threads';
import { sizes, spacing } from '../../theme/tokens';
import { SeenNote } from './SeenNote';
import { THREAD_STATUSES, threadStatusStyles } from './threadStatuses';

interface ThreadStatusBarProps {
  thread: Thread;
  permissions: ThreadPermissions;
}

/** The thread's status, and the change that the user may make to it. */
export function ThreadStatusBar({ thread, permissions }: ThreadStatusBarProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { canSetStatus, canClose } = permissions;
  const statusChange = useApiMutation({
    send: (status: ThreadStatus) => setThreadStatus(thread.id, status),
    refreshes: ['thread'],
    successMessage: t('questions.statusChanged'),
  });

  function chooseStatus() {
    showMenu(
      t('questions.changeStatus'),
      THREAD_STATUSES.map((status) => ({
        label: t(`questions.statuses.${status}`),
        icon: threadStatusStyles[status].icon,
        isSelected: status === thread.status,
        onSelect: () => status !== thread.status && statusChange.mutate(status),
      }))
    );
  }

  function confirmClosing() {
    showConfirmation({
      title: t('questions.closeTitle'),
      message: t('questions.closeHint'),
      confirmLabel: t('questions.close'),
      onConfirm: () => statusChange.mutate('closed'),
    });
  }

  const hasAction = canSetStatus || canClose;
  return (
    <Row spread style={{ minHeight: sizes.touchTarget, marginVertical: -spacing.sm }}>
      <Row fill wrap style={{ rowGap: spacing.xs, paddingVertical: spacing.sm }}>
        <Tag
          {...threadStatusStyles[thread.status]}
          label={t(`questions.statuses.${thread.status}`)}
        />
        <SeenNote thread={thread} hidesTime={isNarrow} />
      </Row>
      {hasAction && (
        <ActionButton
          isCompact
          variant="text"
          label={canSetStatus ? t('questions.changeStatus') : t('questions.close')}
          isBusy={statusChange.isPending}
          onPress={canSetStatus ? chooseStatus : confirmClosing}
        />
      )}
    </Row>
  );
}
