import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { sortByPhase, useStudents } from '../../hooks/useStudents';
import { joinDetails } from '../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import { normalizeText } from '../../rules/text';
import type { Student } from '../../services/students';
import { ActionButton, CheckableRow, EmptyPlaceholder, ModalSheet, SearchField } from '../ui';
import { StudentPortrait } from './StudentPortrait';

const MIN_SEARCHABLE_COUNT = 8;

interface StudentPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** A single choice closes the sheet. A multiple choice has "Select all" and "Done". */
  isMultiple?: boolean;
  isEligible?: (student: Student) => boolean;
  /** A row above the children, such as "All children". */
  firstRow?: ReactElement;
  title?: string;
}

function matchesSearch({ name, englishName, externalId = '' }: Student, search: string) {
  return `${name}\n${englishName}\n${externalId}`
    .toLowerCase()
    .includes(normalizeText(search).toLowerCase());
}

/** Searches on the phone, so offline too, unless the user has more children than one page holds. */
function useStudentSearch(search: string) {
  const needsServerSearch = useStudents().query.hasNextPage;
  const debouncedSearch = useDebouncedValue(normalizeText(search));
  const { query, items } = useStudents(needsServerSearch ? debouncedSearch : '');
  return { query, matches: sortByPhase(items.filter((student) => matchesSearch(student, search))) };
}

/** Each row has the photo and both names, because children share names. */
export function StudentPickerSheet(props: StudentPickerSheetProps) {
  const {
    isOpen,
    onClose,
    selectedIds,
    onChange,
    isMultiple,
    isEligible = () => true,
    firstRow,
    title,
  } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { query, matches } = useStudentSearch(search);
  const students = matches.filter(isEligible);
  const listedIds = students.map(({ id }) => id);
  const areAllSelected = listedIds.every((id) => selectedIds.includes(id));
  const excludeIds = (ids: string[]) => selectedIds.filter((id) => !ids.includes(id));

  function toggleStudent(id: string) {
    if (isMultiple)
      return onChange(selectedIds.includes(id) ? excludeIds([id]) : [...selectedIds, id]);
    onChange([id]);
    onClose();
  }

  const footer = isMultiple && (
    <ActionButton
      label={t('common.students.selectedCount', { count: selectedIds.length })}
      onPress={onClose}
    />
  );
  const selectAllRow = isMultiple && students.length > 1 && (
    <CheckableRow
      role="checkbox"
      title={t('common.students.selectAll')}
      isChecked={areAllSelected}
      onPress={() => onChange([...excludeIds(listedIds), ...(areAllSelected ? [] : listedIds)])}
    />
  );

  return (
    <ModalSheet
      hasOwnScrolling
      isOpen={isOpen}
      onClose={onClose}
      title={title ?? t('common.students.pick')}
      footer={footer}>
      {(search !== '' || students.length >= MIN_SEARCHABLE_COUNT) && (
        <SearchField
          isOnCard
          value={search}
          onChange={setSearch}
          placeholder={t('common.students.searchHint')}
        />
      )}
      <FlatList
        data={students}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        ListHeaderComponent={selectAllRow || firstRow}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon="search"
            title={t('common.noResults')}
            hint={t('common.noResultsHint')}
          />
        }
        renderItem={({ item: student }) => (
          <CheckableRow
            role={isMultiple ? 'checkbox' : 'radio'}
            leading={<StudentPortrait student={student} />}
            title={formatStudentName(student)}
            subtitle={joinDetails(formatOtherStudentName(student), student.session.name)}
            isChecked={selectedIds.includes(student.id)}
            onPress={() => toggleStudent(student.id)}
          />
        )}
      />
    </ModalSheet>
  );
}
