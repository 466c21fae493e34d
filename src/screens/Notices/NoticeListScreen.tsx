import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import {
  ActionButton,
  FloatingButton,
  ListLayout,
  PagedList,
  Row,
  type ListLayoutProps,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useSelectedStudent } from '../../hooks/useStudents';
import { useSessions } from '../../hooks/useSessions';
import { sectionStyles } from '../../theme/sections';
import { NoticeCard } from './NoticeCard';
import { useNotices, type NoticeFilter } from './queries';
import { ALL_SESSIONS, describeSessionChoice, showSessionMenu } from './sessionMenu';

export function NoticeListScreen() {
  return useCurrentUser().role === 'admin' ? <OfficeNoticeList /> : <ReaderNoticeList />;
}

/** A user without children still reads the notices for everyone, so there is no StudentGate. */
function ReaderNoticeList() {
  const { t } = useTranslation();
  const { filterStudent, students } = useSelectedStudent();
  return (
    <FilteredNoticeList
      filter={{ studentId: filterStudent?.id }}
      emptyHint={t('notices.emptyHint')}
      toolbar={students.length > 1 && <ChildSwitcher allowsAll />}
    />
  );
}

function OfficeNoticeList() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const sessions = useSessions().items;
  const [choice, setChoice] = useState(ALL_SESSIONS);
  const sessionId = choice === ALL_SESSIONS ? undefined : choice;
  const filterButton = (
    <Row>
      <ActionButton
        isCompact
        variant="light"
        icon="filter"
        label={describeSessionChoice(sessions, choice) ?? t('common.choose')}
        onPress={() => showSessionMenu(t('notices.filterTitle'), sessions, choice, setChoice)}
        style={{ flexShrink: 1 }}
      />
    </Row>
  );
  return (
    <FilteredNoticeList
      filter={{ sessionId }}
      emptyHint={t('notices.emptyOfficeHint')}
      toolbar={sessions.length > 1 && filterButton}
      overlays={
        <FloatingButton
          icon="create-outline"
          label={t('notices.newNotice')}
          onPress={() => navigate('NewNotice', { sessionId })}
        />
      }
    />
  );
}

interface FilteredNoticeListProps extends Pick<ListLayoutProps, 'toolbar' | 'overlays'> {
  filter: NoticeFilter;
  emptyHint: string;
}

function FilteredNoticeList({ filter, emptyHint, ...layoutProps }: FilteredNoticeListProps) {
  const { t } = useTranslation();
  const { query, items } = useNotices(filter);
  const getGroupTitle = ({ pinned }: { pinned: boolean }) =>
    pinned ? t('notices.pinnedGroup') : t('notices.recentGroup');
  return (
    <ListLayout title={t('common.sections.notices')} query={query} {...layoutProps}>
      <PagedList
        key={filter.studentId ?? filter.sessionId}
        query={query}
        items={items}
        getGroupTitle={items[0]?.pinned ? getGroupTitle : undefined}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={{ ...sectionStyles.notices, title: t('notices.emptyTitle'), hint: emptyHint }}
      />
    </ListLayout>
  );
}
