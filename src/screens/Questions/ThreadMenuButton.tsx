import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../components/feedback';
import { IconAction, showMenu, type MenuOption } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ThreadPermissions } from '../../rules/threadPermissions';
import { removeThread, type Thread } from '../../services/threads';

interface ThreadMenuButtonProps {
  thread: Thread;
  permissions: ThreadPermissions;
}

/** Shows nothing when the user can neither edit nor remove the thread. */
export function ThreadMenuButton({ thread, permissions }: ThreadMenuButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const removal = useApiMutation({
    send: () => removeThread(thread.id),
    refreshes: ['thread'],
    successMessage: t('common.deleted'),
    onSuccess: closeScreen,
  });

  const options: (MenuOption | false)[] = [
    permissions.canEdit && {
      label: t('common.edit'),
      icon: 'pencil',
      onSelect: () => navigation.navigate('EditThread', { threadId: thread.id }),
    },
    permissions.canRemove && {
      label: t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onSelect: () =>
        confirmDeletion(t('questions.deleteTitle'), t('questions.deleteHint'), removal.mutate),
    },
  ];
  if (!options.some(Boolean)) return null;

  return (
    <IconAction
      icon="ellipsis-horizontal"
      label={t('common.more')}
      onPress={() => showMenu(t(`questions.categories.${thread.category}`), options)}
    />
  );
}
