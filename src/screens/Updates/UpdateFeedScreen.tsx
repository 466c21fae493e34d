import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxCard } from '../../components/OutboxCard';
import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import { FloatingButton, ListLayout, PagedList, SegmentedControl } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useSelectedStudent } from '../../hooks/useStudents';
import type { TabParams } from '../../navigation/stack';
import { useOutboxItems } from '../../offline/outbox';
import { canPostUpdate, isTeacher } from '../../rules/roles';
import { acceptsUpdates } from '../../rules/sessionProgress';
import type { UpdateKind } from '../../services/updates';
import { sectionStyles } from '../../theme/sections';
import { spacing } from '../../theme/tokens';
import { useUpdateFeed } from './queries';
import { SkillProgressCard } from './SkillProgressCard';
import { UPDATE_KINDS } from './structuredFields';
import { UpdateCard } from './UpdateCard';
import { useFeedReceipts } from './useFeedReceipts';

export function UpdateFeedScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Updates'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const kind = route.params?.kind ?? (role === 'foreign_teacher' ? 'academic' : 'life');
  return (
    <StudentGate isTab title={t('updates.title')}>
      {() => (
        <UpdateFeed
          kind={kind}
          onKindChange={(nextKind) => navigation.setParams({ kind: nextKind })}
        />
      )}
    </StudentGate>
  );
}

function UpdateFeed({
  kind,
  onKindChange,
}: {
  kind: UpdateKind;
  onKindChange: (kind: UpdateKind) => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { filterStudent } = useSelectedStudent();
  const { query, items } = useUpdateFeed(kind, filterStudent?.id);
  const receiptProps = useFeedReceipts(items);
  const unsentPosts = useOutboxItems().filter(
    (item) =>
      item.kind === 'post' &&
      item.input.kind === kind &&
      (!filterStudent ||
        item.input.recipients.some(({ studentId }) => studentId === filterStudent.id))
  );
  const hasEnded = filterStudent?.session.phase === 'ended';
  const canPost = isTeacher(role) && (!filterStudent || acceptsUpdates(filterStudent.session));
  const canComment = role !== 'admin' && !hasEnded;

  function startPost() {
    navigation.navigate('NewPost', {
      kind: canPostUpdate(role, kind) ? kind : 'academic',
      studentIds: filterStudent && [filterStudent.id],
    });
  }

  const header = (
    <>
      {unsentPosts.map((item) => (
        <View key={item.id} style={{ marginBottom: spacing.md }}>
          <OutboxCard item={item} />
        </View>
      ))}
      {kind === 'academic' && filterStudent && <SkillProgressCard studentId={filterStudent.id} />}
    </>
  );
  const emptyHint = role === 'parent' ? t('updates.emptyHint') : t('updates.emptyStaffHint');
  const kindOptions = UPDATE_KINDS.map((value) => ({
    value,
    label: t(`common.sections.${value}`),
  }));

  return (
    <ListLayout
      isTab
      title={t('updates.title')}
      trailing={<ChildSwitcher allowsAll />}
      query={query}
      toolbar={<SegmentedControl options={kindOptions} value={kind} onChange={onKindChange} />}
      overlays={
        canPost && (
          <FloatingButton
            isAboveTabBar
            icon="create-outline"
            label={t('updates.newPost')}
            onPress={startPost}
          />
        )
      }>
      <PagedList
        key={`${kind}:${filterStudent?.id}`}
        query={query}
        items={items}
        header={header}
        getItemType={(update) => Math.min(update.imageKeys.length, 3)}
        renderItem={(update) => <UpdateCard update={update} canComment={canComment} />}
        empty={{
          ...sectionStyles[kind],
          title: hasEnded ? t('updates.emptyEndedTitle') : t('updates.emptyTitle'),
          hint: hasEnded ? t('updates.emptyEndedHint') : emptyHint,
        }}
        {...receiptProps}
      />
    </ListLayout>
  );
}
