import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageGrid } from '../../components/media/ImageGrid';
import { useSavePhotos } from '../../components/media/useSavePhotos';
import { ActionButton, Row, Surface, Tappable } from '../../components/ui';
import type { Update } from '../../services/updates';
import { spacing } from '../../theme/tokens';
import { UpdateContentView } from './UpdateContentView';

interface UpdateCardProps {
  update: Update;
  canComment: boolean;
}

export const UpdateCard = memo(function UpdateCard({ update, canComment }: UpdateCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageKeys, commentCount } = update;
  const openDetail = () => navigation.navigate('UpdateDetail', { updateId: update.id });
  return (
    <Surface role="article" style={{ paddingBottom: spacing.xs }}>
      <Tappable onPress={openDetail}>
        <UpdateContentView isPreview update={update} />
      </Tappable>
      <ImageGrid imageKeys={imageKeys} />
      <Row spread wrap style={{ marginTop: -spacing.sm, rowGap: 0 }}>
        <ActionButton
          isCompact
          variant="quiet"
          icon="chatbubble-outline"
          label={
            commentCount > 0 || !canComment
              ? t('updates.commentCount', { count: commentCount })
              : t('updates.addComment')
          }
          onPress={openDetail}
        />
        {/* The key keeps a recycled card from showing another update's progress. */}
        {imageKeys.length > 0 && <SaveAllButton key={update.id} imageKeys={imageKeys} />}
      </Row>
    </Surface>
  );
});

function SaveAllButton({ imageKeys }: { imageKeys: string[] }) {
  const { t } = useTranslation();
  const { savePhotos, progressText } = useSavePhotos();
  return (
    <ActionButton
      isCompact
      variant="quiet"
      icon="download-outline"
      label={progressText ?? t('updates.savePhotos', { count: imageKeys.length })}
      isBusy={progressText !== undefined}
      onPress={() => savePhotos(imageKeys)}
    />
  );
}
