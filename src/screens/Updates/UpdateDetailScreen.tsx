import { useTranslation } from 'react-i18next';

import { CommentThread } from '../../components/comments/CommentThread';
import { ImageGrid } from '../../components/media/ImageGrid';
import { ReceiptPanel } from '../../components/receipts/ReceiptPanel';
import { ListLayout, ScrollLayout, Surface } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useRecordOpening } from '../../hooks/useReadState';
import { useStudent } from '../../hooks/useStudents';
import type { ScreenProps } from '../../navigation/stack';
import { useUpdate } from './queries';
import { UpdateContentView } from './UpdateContentView';
import { UpdateMenuButton } from './UpdateMenuButton';

export function UpdateDetailScreen({ route }: ScreenProps<'UpdateDetail'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const target = { targetType: 'update', targetId: route.params.updateId } as const;
  const query = useUpdate(target.targetId);
  const update = query.data;
  const hasEnded = useStudent(update?.studentId).data?.session.phase === 'ended';
  useRecordOpening(update && target);
  if (!update) return <ScrollLayout title={t('updates.title')} query={query} />;

  const header = (
    <>
      <Surface>
        <UpdateContentView update={update} />
        <ImageGrid
          variant={update.imageKeys.length > 2 ? 'strip' : 'feature'}
          imageKeys={update.imageKeys}
        />
      </Surface>
      <ReceiptPanel target={target} isUrgent={update.urgent} />
    </>
  );
  const participantMode = hasEnded ? 'ended' : 'open';

  return (
    <ListLayout
      title={t(`updates.kinds.${update.kind}`)}
      trailing={<UpdateMenuButton update={update} isReadOnly={hasEnded} />}
      query={query}>
      <CommentThread
        target={target}
        header={header}
        mode={role === 'admin' ? 'readOnly' : participantMode}
        placeholder={role === 'parent' ? t('updates.commentHint') : t('updates.staffCommentHint')}
      />
    </ListLayout>
  );
}
