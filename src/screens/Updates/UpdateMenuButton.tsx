import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { confirmDeletion } from '../../components/feedback';
import { TextEditSheet, type TextEdit } from '../../components/forms/TextEditSheet';
import { useSavePhotos } from '../../components/media/useSavePhotos';
import { buildTranslationOption } from '../../components/TranslationNote';
import { IconAction, showMenu, type MenuOption } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useServerNow } from '../../hooks/useServerNow';
import { isWithinEditWindow } from '../../rules/editWindow';
import { canTranslate } from '../../rules/roles';
import { removeUpdate, translateUpdate, type Update } from '../../services/updates';
import { palette, sizes } from '../../theme/tokens';

/** Shows nothing when the user can do nothing with the update. */
export function UpdateMenuButton({ update, isReadOnly }: { update: Update; isReadOnly: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const user = useCurrentUser();
  const now = useServerNow();
  const [edit, setEdit] = useState<TextEdit>();
  const { savePhotos, progressText } = useSavePhotos();
  const removal = useApiMutation({
    send: () => removeUpdate(update.id),
    refreshes: ['update'],
    successMessage: t('common.deleted'),
    onSuccess: closeScreen,
  });

  const isEditable =
    update.authorId === user.id && !isReadOnly && isWithinEditWindow(update.createdAt, now);
  const options: (MenuOption | false)[] = [
    update.imageKeys.length > 0 && {
      label: t('updates.savePhotos', { count: update.imageKeys.length }),
      icon: 'download',
      onSelect: () => savePhotos(update.imageKeys),
    },
    isEditable && {
      label: t('common.edit'),
      icon: 'pencil',
      onSelect: () => navigation.navigate('EditPost', { updateId: update.id }),
    },
    canTranslate(user.role) &&
      !isReadOnly &&
      buildTranslationOption(
        update,
        { save: (text) => translateUpdate(update.id, text), refreshes: ['update'] },
        setEdit
      ),
    (isEditable || user.role === 'admin') && {
      label: t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onSelect: () =>
        confirmDeletion(t('updates.deleteTitle'), t('updates.deleteHint'), removal.mutate),
    },
  ];
  if (!options.some(Boolean)) return null;
  if (progressText !== undefined || removal.isPending) {
    return (
      <ActivityIndicator
        aria-label={progressText ?? t('common.loading')}
        color={palette.navy}
        style={{ width: sizes.touchTarget }}
      />
    );
  }

  return (
    <>
      <IconAction
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => showMenu(t(`updates.kinds.${update.kind}`), options)}
      />
      {edit && <TextEditSheet edit={edit} onClose={() => setEdit(undefined)} />}
    </>
  );
}
