import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { sortByPhase, useStudents } from '../../hooks/useStudents';
import { joinDetails } from '../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import { normalizeText } from '../../rules/text';
import type { Student } from '../../services/students';
import {
  ActionButton,
  CheckableRow,
  EmptyPlaceholder,
  ModalSheet,
  QueryFallback,
  SearchField,
} from '../ui';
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
  /** Stays in view above the list, except during a search, when the keyboard needs the space. */
  header?: ReactNode;
  /** Follows the child's other name in a row. The default is the session's name. */
  getDetail?: (student: Student) => string | undefined;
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
    header,
    getDetail = ({ session }) => session.name,
    title,
  } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { query, matches } = useStudentSearch(search);
  const students = matches.filter(isEligible);
  const listedIds = students.map(({ id }) => id);
  const areAllSelected = listedIds.every((id) => selectedIds.includes(id));
  const excludeIds = (ids: string[]) => selectedIds.filter((id) => !ids.includes(id));

  function closeSheet() {
    setSearch('');
    onClose();
  }

  function toggleStudent(id: string) {
    if (isMultiple)
      return onChange(selectedIds.includes(id) ? excludeIds([id]) : [...selectedIds, id]);
    onChange([id]);
    closeSheet();
  }

  const footer = isMultiple && (
    <ActionButton
      label={
        selectedIds.length > 0
          ? t('common.students.selectedCount', { count: selectedIds.length })
          : t('common.done')
      }
      onPress={closeSheet}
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
      onClose={closeSheet}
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
      {search === '' && header}
      <FlatList
        data={students}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        ListHeaderComponent={selectAllRow || firstRow}
        ListEmptyComponent={
          query.data ? <NoStudents isSearch={search !== ''} /> : <QueryFallback query={query} />
        }
        renderItem={({ item: student }) => (
          <CheckableRow
            role={isMultiple ? 'checkbox' : 'radio'}
            leading={<StudentPortrait student={student} />}
            title={formatStudentName(student)}
            subtitle={joinDetails(formatOtherStudentName(student), getDetail(student))}
            isChecked={selectedIds.includes(student.id)}
            onPress={() => toggleStudent(student.id)}
          />
        )}
      />
    </ModalSheet>
  );
}

function NoStudents({ isSearch }: { isSearch: boolean }) {
  const { t } = useTranslation();
  return isSearch ? (
    <EmptyPlaceholder
      icon="search"
      title={t('common.noResults')}
      hint={t('common.noResultsHint')}
    />
  ) : (
    <EmptyPlaceholder
      icon="people"
      title={t('child.picker.emptyTitle')}
      hint={t('child.picker.emptyHint')}
    />
  );
}
