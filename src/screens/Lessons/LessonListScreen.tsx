import { useNavigation } from '@react-navigation/native';
import { isBefore } from 'date-fns';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import {
  FloatingButton,
  ListLayout,
  PagedList,
  Row,
  ScrollLayout,
  SegmentedControl,
} from '../../components/ui';
import { getServerNow, selectStudent } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useMarkSectionRead } from '../../hooks/useReadState';
import { useSelectedStudent } from '../../hooks/useStudents';
import type { ScreenProps } from '../../navigation/stack';
import { isSessionReadOnly } from '../../rules/readOnly';
import type { Lesson, LessonPeriod } from '../../services/lessons';
import { sectionStyles } from '../../theme/sections';
import { FeaturedLessonCard, LessonCard } from './LessonCards';
import { formatLessonDay } from './lessonTexts';
import { MoveLessonSheet } from './MoveLessonSheet';
import { useLesson, useLessons } from './queries';

const PERIODS = ['upcoming', 'past'] as const;

export function LessonListScreen({ route, navigation }: ScreenProps<'LessonList'>) {
  const { t } = useTranslation();
  const lessonId = route.params?.lessonId;
  const query = useLesson(lessonId);
  const [chosenPeriod, setChosenPeriod] = useState<LessonPeriod>();
  const linked = query.data;
  const linkedStudentId = linked?.studentId;
  // A link, unlike an alert, does not name the child.
  useEffect(() => {
    if (linkedStudentId) selectStudent(linkedStudentId);
  }, [linkedStudentId]);
  if (lessonId && !linked) return <ScrollLayout title={t('lessons.title')} query={query} />;

  const linkedPeriod = linked && (isBefore(getServerNow(), linked.endAt) ? 'upcoming' : 'past');
  return (
    <StudentGate title={t('lessons.title')}>
      {() => (
        <LessonList
          linked={linked}
          requestedPeriod={linkedPeriod ?? chosenPeriod}
          onPeriodChange={(period) => {
            setChosenPeriod(period);
            navigation.setParams({ lessonId: undefined });
          }}
        />
      )}
    </StudentGate>
  );
}

interface LessonListProps {
  /** The lesson of the alert or link that opened the screen. */
  linked: Lesson | undefined;
  /** Absent until the user or the linked lesson has chosen one. */
  requestedPeriod: LessonPeriod | undefined;
  onPeriodChange: (period: LessonPeriod) => void;
}

function LessonList({ linked, requestedPeriod, onPeriodChange }: LessonListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { filterStudent } = useSelectedStudent();
  const hasEnded = filterStudent?.session.phase === 'ended';
  const isReadOnly = filterStudent && isSessionReadOnly(role, filterStudent.session);
  const period = requestedPeriod ?? (hasEnded ? 'past' : 'upcoming');
  const { query, items } = useLessons(period, filterStudent?.id);
  const [movedLesson, setMovedLesson] = useState<Lesson>();
  useMarkSectionRead('lessons', query.data && { studentId: filterStudent?.id });

  const canSchedule = (role === 'foreign_teacher' || role === 'admin') && !hasEnded;
  const isLinkedShown = linked && (!filterStudent || filterStudent.id === linked.studentId);
  const featured = isLinkedShown
    ? linked
    : items.find(({ status }) => status === 'scheduled' || status === 'live');
  const featuredTitle = isLinkedShown ? t('lessons.selectedLesson') : t('lessons.nextLesson');
  const isFeatured = (lesson: Lesson) => lesson.id === featured?.id;
  const lessons = featured ? [featured, ...items.filter((lesson) => !isFeatured(lesson))] : items;

  function renderLesson(lesson: Lesson) {
    const CardComponent = isFeatured(lesson) ? FeaturedLessonCard : LessonCard;
    return <CardComponent lesson={lesson} onMove={setMovedLesson} />;
  }

  const toolbar = (
    <>
      {isReadOnly && <ReadOnlyBanner />}
      <Row spread wrap>
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`lessons.periods.${value}.label`) }))}
          value={period}
          onChange={onPeriodChange}
        />
        <ChildSwitcher allowsAll />
      </Row>
    </>
  );
  const overlays = (
    <>
      {canSchedule && (
        <FloatingButton
          label={t('lessons.schedule.action')}
          onPress={() => navigation.navigate('ScheduleLesson', { studentId: filterStudent?.id })}
        />
      )}
      {movedLesson && (
        <MoveLessonSheet lesson={movedLesson} onClose={() => setMovedLesson(undefined)} />
      )}
    </>
  );

  return (
    <ListLayout title={t('lessons.title')} query={query} toolbar={toolbar} overlays={overlays}>
      <PagedList
        key={`${period}:${filterStudent?.id}:${linked?.id}`}
        query={query}
        items={lessons}
        renderItem={renderLesson}
        getItemType={(lesson) => (isFeatured(lesson) ? 'featured' : 'regular')}
        getGroupTitle={(lesson) =>
          isFeatured(lesson) ? featuredTitle : formatLessonDay(lesson.startAt)
        }
        empty={{
          ...sectionStyles.lessons,
          title: t(`lessons.periods.${period}.emptyTitle`),
          hint:
            canSchedule && period === 'upcoming'
              ? t('lessons.schedule.emptyHint')
              : t(`lessons.periods.${period}.emptyHint`),
        }}
      />
    </ListLayout>
  );
}
