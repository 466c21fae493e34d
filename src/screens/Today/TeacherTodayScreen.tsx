import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AuthorPortrait } from '../../components/AuthorLine';
import { HomeLayout } from '../../components/HomeLayout';
import { SectionTiles } from '../../components/SectionTiles';
import { GroupHeading, RowGroup, Tappable } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useOutboxItems } from '../../offline/outbox';
import { TODAY_KEY } from '../../offline/queryCache';
import { fetchToday, type Today, type TodayChild } from '../../services/today';
import { sizes } from '../../theme/tokens';
import { BacklogCounters } from './BacklogCounters';
import { CampChildRow } from './CampChildRow';
import { NextLessonCard } from './NextLessonCard';
import { UnrecordedWeekList } from './UnrecordedWeekList';
import { UpdateCoverageCard } from './UpdateCoverageCard';

const CLOCK_INTERVAL_MS = 10_000;

export function TeacherTodayScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const query = useApiQuery({
    queryKey: TODAY_KEY,
    fetchData: fetchToday,
    refreshOn: [
      'alert',
      'update',
      'thread',
      'submission',
      'allowance',
      'lesson',
      'student',
      'session',
    ],
  });
  const profileButton = (
    <Tappable
      aria-label={t('common.tabs.Profile')}
      onPress={() => navigate('Tabs', { screen: 'Profile' })}>
      <AuthorPortrait author={user} size={sizes.touchTarget} />
    </Tappable>
  );
  return (
    <HomeLayout title={t('today.title')} trailing={profileButton} query={query}>
      {query.data && <TodayCards today={query.data} />}
    </HomeLayout>
  );
}

function TodayCards({ today }: { today: Today }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const outboxItems = useOutboxItems();
  const { children, nextLesson } = today;
  const updatedChildren = children.filter((child) => child.hasUpdateToday);
  const waitingChildren = children.filter((child) => !child.hasUpdateToday);

  const findQueuedPost = ({ id }: TodayChild) =>
    outboxItems.find(
      (item) =>
        item.kind === 'post' &&
        !item.rejection &&
        item.input.recipients.some(({ studentId }) => studentId === id)
    );
  const startPost = (recipients: TodayChild[]) =>
    navigate('NewPost', { studentIds: recipients.map(({ id }) => id) });
  const renderRow = (child: TodayChild) => (
    <CampChildRow
      key={child.id}
      child={child}
      queuedPost={findQueuedPost(child)}
      onPost={() => startPost([child])}
    />
  );

  // A child whose post is still in the outbox must not get the same post twice.
  const childrenWithoutPost = waitingChildren.filter((child) => !findQueuedPost(child));
  const postToWaiting = {
    label: t('today.postToWaiting', { count: childrenWithoutPost.length }),
    onPress: () => startPost(childrenWithoutPost),
  };
  const postToAll = {
    label: t('today.postToAll', { count: children.length }),
    onPress: () => startPost(children),
  };

  return (
    <>
      <UpdateCoverageCard
        updatedCount={updatedChildren.length}
        childCount={children.length}
        action={childrenWithoutPost.length > 0 ? postToWaiting : undefined}
      />
      <BacklogCounters today={today} />
      {nextLesson && <NextLessonCard lesson={nextLesson} now={now} />}
      <SectionTiles unreadCounts={today.unreadCounts} />
      {waitingChildren.length > 0 && (
        <>
          <GroupHeading title={t('today.waitingGroup')} />
          <RowGroup>{waitingChildren.map(renderRow)}</RowGroup>
        </>
      )}
      <UnrecordedWeekList missingAllowance={today.missingAllowance} />
      {updatedChildren.length > 0 && (
        <>
          <GroupHeading
            title={t('today.updatedGroup')}
            action={children.length > 1 ? postToAll : undefined}
          />
          <RowGroup>{updatedChildren.map(renderRow)}</RowGroup>
        </>
      )}
    </>
  );
}
