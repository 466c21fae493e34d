import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { releaseAttachments, uploadAttachment, type Attachment } from '../../offline/attachments';
import type { RefreshTopic } from '../../offline/queryCache';
import { palette, radii } from '../../theme/tokens';
import { confirmDeletion } from '../feedback';
import { Glyph, showMenu, Tappable } from '../ui';
import { buildImageSourceOptions } from './pickImages';

interface AvatarPickerProps {
  hasImage: boolean;
  /** Receives the key of the uploaded image, or "" to remove the image. */
  save: (avatarKey: string) => Promise<unknown>;
  refreshes?: readonly RefreshTopic[];
  /** The portrait. */
  children: ReactNode;
}

export function AvatarPicker({ hasImage, save, refreshes, children }: AvatarPickerProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { mutate, isPending } = useApiMutation({
    async send(image: Attachment | undefined) {
      await save(
        image ? await uploadAttachment(image).finally(() => releaseAttachments([image])) : ''
      );
    },
    refreshes,
    successMessage: t('common.saved'),
  });

  function openMenu() {
    showMenu(t('profile.changePhoto'), [
      ...buildImageSourceOptions({ userId, maxCount: 1, onPicked: mutate }),
      hasImage && {
        label: t('profile.removePhoto'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () =>
          confirmDeletion(t('profile.removePhoto'), undefined, () => mutate(undefined)),
      },
    ]);
  }

  return (
    <Tappable aria-label={t('profile.changePhoto')} disabled={isPending} onPress={openMenu}>
      {children}
      <View style={styles.badge}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={palette.inverse} />
        ) : (
          <Glyph name="camera" size={13} color={palette.inverse} />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.navy,
  },
});
