import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedStudent } from '../../hooks/useStudents';
import type { Student } from '../../services/students';
import { EmptyPlaceholder, ScrollLayout, type TitleBarProps } from '../ui';

interface StudentGateProps extends Pick<TitleBarProps, 'title' | 'isTab'> {
  children: (student: Student) => ReactNode;
}

/** Renders a screen about the selected child, or the loading, error or "no children" state. */
export function StudentGate({ children, ...titleProps }: StudentGateProps) {
  const { t } = useTranslation();
  const { query, student } = useSelectedStudent();
  if (student) return children(student);
  return (
    <ScrollLayout {...titleProps} query={query}>
      <EmptyPlaceholder
        icon="people"
        title={t('common.students.noneTitle')}
        hint={t('common.students.noneHint')}
      />
    </ScrollLayout>
  );
}
