import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentPortrait } from '../../../components/students/StudentPortrait';
import {
  ActionButton,
  CheckableRow,
  Column,
  FloatingButton,
  ListLayout,
  PagedList,
  SegmentedControl,
  SummaryRow,
  Tag,
  type EmptyPlaceholderProps,
} from '../../../components/ui';
import { joinDetails } from '../../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../../locales/names';
import type { ScreenProps } from '../../../navigation/stack';
import type { Student } from '../../../services/students';
import { buildNoResultsState, ListFilters } from '../ListFilters';
import { useEnrollmentList, useSearchText } from '../queries';
import { AssignmentBar } from './AssignmentBar';
import { getMembers, MEMBER_KINDS } from './members';

export function EnrollmentListScreen({ route, navigation }: ScreenProps<'OfficeStudents'>) {
  const { t } = useTranslation();
  const { sessionId, missing } = route.params;
  const searchText = useSearchText();
  const { search } = searchText;
  const list = useEnrollmentList({ sessionId, missing, search });
  const { query, items } = list;
  // Undefined outside selection mode. A selection outlives searches, so that it can be built from several.
  const [selection, setSelection] = useState<Student[]>();
  usePreventRemove(selection !== undefined, () => setSelection(undefined));

  function renderStudent(student: Student) {
    const teacherNames = getMembers(student, 'teacher').map(({ displayName }) => displayName);
    const rowProps = {
      leading: <StudentPortrait student={student} />,
      title: joinDetails(formatStudentName(student), formatOtherStudentName(student)),
      subtitle: [
        joinDetails(student.externalId, teacherNames.join(', ')),
        sessionId === undefined && student.session.name,
      ]
        .filter(Boolean)
        .join('\n'),
    };
    if (!selection) {
      return (
        <SummaryRow
          {...rowProps}
          trailing={<MissingMemberTags student={student} />}
          onPress={() => navigation.navigate('OfficeStudent', { studentId: student.id })}
        />
      );
    }
    const others = selection.filter(({ id }) => id !== student.id);
    const isChecked = others.length < selection.length;
    return (
      <CheckableRow
        {...rowProps}
        role="checkbox"
        isChecked={isChecked}
        onPress={() => setSelection(isChecked ? others : [...others, student])}
      />
    );
  }

  function buildEmptyState(): EmptyPlaceholderProps {
    if (search) return buildNoResultsState();
    if (missing) {
      return {
        icon: 'checkmark-done',
        tone: 'green',
        title: t(`office.students.noneMissing.${missing}`),
        hint: t('office.students.noneMissingHint'),
      };
    }
    return {
      icon: 'school',
      tone: 'brand',
      title: t('office.students.emptyTitle'),
      hint: t('office.students.emptyHint'),
      action: sessionId
        ? {
            label: t('roster.title'),
            onPress: () => navigation.navigate('RosterImport', { sessionId }),
          }
        : undefined,
    };
  }

  const tabOptions = [undefined, ...MEMBER_KINDS].map((value) => ({
    value,
    label: value ? t(`office.students.missing.${value}`) : t('office.accounts.groups.all'),
  }));

  return (
    <ListLayout
      title={t('office.students.title')}
      query={query}
      trailing={
        (selection || items.length > 0) && (
          <ActionButton
            variant="text"
            label={selection ? t('common.cancel') : t('office.students.select')}
            onPress={() => setSelection(selection ? undefined : [])}
          />
        )
      }
      toolbar={
        <ListFilters
          searchText={searchText}
          placeholder={t('office.students.searchHint')}
          sessionId={sessionId}
          onSessionChange={(id) => navigation.setParams({ sessionId: id })}>
          <SegmentedControl
            isFullWidth
            options={tabOptions}
            value={missing}
            onChange={(value) => navigation.setParams({ missing: value })}
          />
        </ListFilters>
      }
      overlays={
        selection ? (
          <AssignmentBar list={list} selection={selection} onSelectionChange={setSelection} />
        ) : (
          <FloatingButton
            label={t('office.students.new')}
            onPress={() => navigation.navigate('OfficeStudentForm', { sessionId })}
          />
        )
      }>
      <PagedList
        key={`${missing}:${sessionId}`}
        variant="rows"
        query={query}
        items={items}
        extraData={selection}
        renderItem={renderStudent}
        empty={buildEmptyState()}
      />
    </ListLayout>
  );
}

function MissingMemberTags({ student }: { student: Student }) {
  const { t } = useTranslation();
  const missingKinds = MEMBER_KINDS.filter((kind) =>
    getMembers(student, kind).every(({ deactivatedAt }) => deactivatedAt)
  );
  if (student.session.phase === 'ended' || missingKinds.length === 0) return null;
  return (
    <Column gap="xs" align="flex-end">
      {missingKinds.map((kind) => (
        <Tag key={kind} tone="amber" label={t(`office.students.missing.${kind}`)} />
      ))}
    </Column>
  );
}
