import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';
import { Column, IconAction, Row, SegmentedControl, Typography } from '../../components/ui';
import { selectStudent } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useStudents } from '../../hooks/useStudents';
import { formatFamiliarName, formatStudentName } from '../../locales/names';
import type { Student } from '../../services/students';

export interface GalleryFilter {
  batchId?: string;
  isChildOnly?: boolean;
}

interface GalleryFilterBarProps {
  student: Student;
  filter: GalleryFilter;
  onChange: (filter: GalleryFilter) => void;
}

/** The gallery's tabs, and the choice of the child whose session it shows. */
export function GalleryFilterBar({ student, filter, onChange }: GalleryFilterBarProps) {
  const { t } = useTranslation();
  const isStaff = useCurrentUser().role !== 'parent';
  const hasOtherStudents = useStudents().items.length > 1;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sessionTab = filter.isChildOnly ? 'child' : 'all';
  const options = [
    ...(filter.batchId ? [{ value: 'batch', label: t('gallery.tabs.batch') }] : []),
    { value: 'all', label: t('gallery.tabs.all') },
    { value: 'child', label: t('gallery.tabs.child', { name: formatFamiliarName(student) }) },
  ];

  function changeTab(tab: string) {
    if (tab !== 'batch') onChange({ batchId: undefined, isChildOnly: tab === 'child' });
  }

  // Staff choose a child to see that child's photos. A parent chooses one to change the session.
  function changeStudent([studentId]: string[]) {
    selectStudent(studentId);
    changeTab(isStaff ? 'child' : sessionTab);
  }

  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <SegmentedControl
            options={options}
            value={filter.batchId ? 'batch' : sessionTab}
            onChange={changeTab}
          />
        </Column>
        {hasOtherStudents && (
          <IconAction
            icon="people-outline"
            label={t('common.students.switch', { name: formatStudentName(student) })}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Row>
      {isStaff && (
        <Typography variant="small" color="muted" numberOfLines={1}>
          {student.session.name}
        </Typography>
      )}
      <StudentPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={[student.id]}
        onChange={changeStudent}
      />
    </Column>
  );
}
