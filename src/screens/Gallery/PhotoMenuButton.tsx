import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../components/feedback';
import { IconAction, showMenu } from '../../components/ui';
import { getServerNow } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { canChangePhoto, canManagePhotos } from '../../rules/photoPermissions';
import { removePhoto, removePhotoBatch, type Photo } from '../../services/photos';
import { useSessionStudents } from './queries';

interface PhotoMenuButtonProps {
  photo: Photo;
  onEdit: () => void;
  onRemoved: () => void;
}

/** Shows nothing when the user can do nothing with the photo. */
export function PhotoMenuButton({ photo, onEdit, onRemoved }: PhotoMenuButtonProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const session = useSessionStudents(photo.sessionId)[0]?.session;
  const removal = useApiMutation({
    send: (sendRemoval: () => Promise<void>) => sendRemoval(),
    refreshes: ['photo'],
    successMessage: t('common.deleted'),
    onSuccess: onRemoved,
  });
  if (!session || !canManagePhotos(user.role, session.phase)) return null;

  function openMenu() {
    const isChangeable = canChangePhoto(user, photo, getServerNow());
    showMenu(t('gallery.menuTitle'), [
      {
        label: isChangeable ? t('gallery.edit') : t('gallery.editTags'),
        icon: 'pricetag',
        onSelect: onEdit,
      },
      isChangeable && {
        label: t('gallery.remove'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () =>
          confirmDeletion(t('gallery.removeTitle'), t('gallery.removeHint'), () =>
            removal.mutate(() => removePhoto(photo.id))
          ),
      },
      isChangeable && {
        label: t('gallery.removeBatch'),
        icon: 'albums',
        isDestructive: true,
        onSelect: () =>
          confirmDeletion(t('gallery.removeBatchTitle'), t('gallery.removeBatchHint'), () =>
            removal.mutate(() => removePhotoBatch(photo.batchId))
          ),
      },
    ]);
  }

  return (
    <IconAction
      variant="overlay"
      icon="ellipsis-horizontal"
      label={t('common.more')}
      disabled={removal.isPending}
      onPress={openMenu}
    />
  );
}
