import { differenceInHours, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { StudentPortrait } from '../../components/students/StudentPortrait';
import { ListLayout, PagedList, SummaryRow, Tag } from '../../components/ui';
import { useServerNow } from '../../hooks/useServerNow';
import { joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import { openTarget } from '../../navigation/destinations';
import type { OverdueThread } from '../../services/office';
import { useOverdueThreads } from './queries';

export function OverdueThreadsScreen() {
  const { t } = useTranslation();
  const { query, items } = useOverdueThreads();
  const now = useServerNow();

  function renderThread({ id, title, student, studentId, teacherNames, openedAt }: OverdueThread) {
    const hourCount = differenceInHours(now, parseISO(openedAt));
    return (
      <SummaryRow
        leading={<StudentPortrait student={student} />}
        title={title}
        subtitle={joinDetails(
          formatStudentName(student),
          teacherNames.length > 0
            ? t('office.overdue.teachers', { names: teacherNames.join(', ') })
            : t('office.students.missing.teacher')
        )}
        trailing={<Tag tone="red" label={t('office.overdue.hours', { count: hourCount })} />}
        onPress={() => openTarget({ targetType: 'thread', targetId: id, studentId })}
      />
    );
  }

  return (
    <ListLayout title={t('office.overdue.title')} query={query}>
      <PagedList
        variant="rows"
        query={query}
        items={items}
        extraData={now}
        renderItem={renderThread}
        empty={{
          icon: 'checkmark-done',
          tone: 'green',
          title: t('office.overdue.emptyTitle'),
          hint: t('office.overdue.emptyHint'),
        }}
      />
    </ListLayout>
  );
}
