import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxCard } from '../../components/OutboxCard';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import {
  FloatingButton,
  ListLayout,
  PagedList,
  SegmentedControl,
  type EmptyPlaceholderProps,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useServerNow } from '../../hooks/useServerNow';
import { useSelectedStudent } from '../../hooks/useStudents';
import { useOutboxItems } from '../../offline/outbox';
import { isSessionReadOnly } from '../../rules/readOnly';
import type { Thread, ThreadStatus } from '../../services/threads';
import { sectionStyles } from '../../theme/sections';
import { spacing } from '../../theme/tokens';
import { useThreadList } from './queries';
import { ThreadCard } from './ThreadCard';
import { THREAD_STATUSES } from './threadStatuses';

export function ThreadListScreen() {
  const { t } = useTranslation();
  return (
    <StudentGate isTab title={t('questions.title')}>
      {() => <ThreadList />}
    </StudentGate>
  );
}

function ThreadList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const now = useServerNow();
  const { filterStudent, students } = useSelectedStudent();
  const [status, setStatus] = useState<ThreadStatus>();
  const { query, items } = useThreadList(status, filterStudent?.id);
  const unsentThreads = useOutboxItems().filter(
    (item) =>
      item.kind === 'thread' && (!filterStudent || item.input.studentId === filterStudent.id)
  );
  const isParent = role === 'parent';
  const canCreate = (filterStudent ? [filterStudent] : students).some(
    ({ session }) => !isSessionReadOnly(role, session)
  );
  const isGrouped = !isParent && items.some((thread) => thread.needsAnswer);
  const getGroupTitle = (thread: Thread) =>
    thread.needsAnswer ? t('questions.needsAnswerGroup') : t('questions.otherGroup');

  function startThread() {
    // A status filter could hide the new thread.
    setStatus(undefined);
    navigation.navigate('NewThread', { studentId: filterStudent?.id });
  }

  function describeEmptyList(): Omit<EmptyPlaceholderProps, 'icon'> {
    if (status) {
      return {
        title: t(`questions.emptyFilterTitles.${status}`),
        hint: t('questions.emptyFilterHint'),
        action: { label: t('common.seeAll'), onPress: () => setStatus(undefined) },
      };
    }
    const hint = isParent ? t('questions.emptyHint') : t('questions.emptyStaffHint');
    return {
      title: t('questions.emptyTitle'),
      hint: canCreate ? hint : t('questions.emptyEndedHint'),
    };
  }

  const statusOptions = [
    { value: undefined, label: t('questions.allStatuses') },
    ...THREAD_STATUSES.map((value) => ({ value, label: t(`questions.statuses.${value}`) })),
  ];
  const toolbar = (
    <>
      {!canCreate && <ReadOnlyBanner />}
      <SegmentedControl isFullWidth options={statusOptions} value={status} onChange={setStatus} />
    </>
  );
  const createButton = canCreate && (
    <FloatingButton
      isAboveTabBar
      icon="create-outline"
      label={isParent ? t('questions.ask') : t('questions.writeToFamily')}
      onPress={startThread}
    />
  );

  return (
    <ListLayout
      isTab
      title={t('questions.title')}
      trailing={<ChildSwitcher allowsAll />}
      query={query}
      toolbar={toolbar}
      overlays={createButton}>
      <PagedList
        key={`${status}:${filterStudent?.id}`}
        query={query}
        items={items}
        extraData={now}
        header={unsentThreads.map((item) => (
          <View key={item.id} style={{ marginBottom: spacing.md }}>
            <OutboxCard item={item} />
          </View>
        ))}
        getGroupTitle={isGrouped ? getGroupTitle : undefined}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={{ ...sectionStyles.questions, ...describeEmptyList() }}
      />
    </ListLayout>
  );
}
