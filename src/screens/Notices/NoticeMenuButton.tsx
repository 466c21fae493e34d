import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmDeletion, showSuccess } from '../../components/feedback';
import { IconAction, showMenu } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { pinNotice, removeNotice, type Notice } from '../../services/notices';

export function NoticeMenuButton({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const pinning = useApiMutation({
    send: (pinned: boolean) => pinNotice(notice.id, pinned),
    refreshes: ['notice'],
    onSuccess: ({ pinned }) => showSuccess(pinned ? t('notices.didPin') : t('notices.didUnpin')),
  });
  const removal = useApiMutation({
    send: () => removeNotice(notice.id),
    refreshes: ['notice'],
    successMessage: t('common.deleted'),
    onSuccess: closeScreen,
  });

  function openMenu() {
    showMenu(t('notices.detailTitle'), [
      {
        label: t('common.edit'),
        icon: 'pencil',
        onSelect: () => navigation.navigate('EditNotice', { noticeId: notice.id }),
      },
      {
        label: notice.pinned ? t('notices.unpin') : t('notices.pin'),
        icon: notice.pinned ? 'bookmark-outline' : 'bookmark',
        onSelect: () => pinning.mutate(!notice.pinned),
      },
      {
        label: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () =>
          confirmDeletion(t('notices.deleteTitle'), t('notices.deleteHint'), removal.mutate),
      },
    ]);
  }

  return <IconAction icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />;
}
