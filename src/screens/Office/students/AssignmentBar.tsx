import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, BottomBar, Row, Typography } from '../../../components/ui';
import { useApiMutation } from '../../../hooks/useApiMutation';
import type { LinkChange } from '../../../services/enrollment';
import type { Student } from '../../../services/students';
import type { AccountSummary } from '../../../services/users';
import { AccountPickerSheet } from '../accounts/AccountPickerSheet';
import type { useEnrollmentList } from '../queries';
import { useLinkChange } from '../useLinkChange';

interface AssignmentBarProps {
  list: ReturnType<typeof useEnrollmentList>;
  selection: Student[];
  /** Undefined ends selection mode. */
  onSelectionChange: (selection: Student[] | undefined) => void;
}

/** Assigns a teacher to the selected students, or unassigns one. */
export function AssignmentBar({ list, selection, onSelectionChange }: AssignmentBarProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [change, setChange] = useState<LinkChange>();
  const { confirmLinkChange, isPending } = useLinkChange(() => onSelectionChange(undefined));
  const selectedIds = new Set(selection.map(({ id }) => id));
  const isUnselected = ({ id }: Student) => !selectedIds.has(id);
  const loadingAll = useApiMutation({ send: list.loadAllItems });
  const canSelectMore = list.query.hasNextPage || list.items.some(isUnselected);
  const isDisabled = selection.length === 0 || isPending || loadingAll.isPending;
  const teachesSelection = (teacher: AccountSummary) =>
    selection.some(({ assignedTeacherIds }) => assignedTeacherIds.includes(teacher.id));

  function selectAll() {
    loadingAll.mutate(undefined, {
      onSuccess: (students) => onSelectionChange([...selection, ...students.filter(isUnselected)]),
    });
  }

  return (
    <BottomBar>
      <Row spread>
        <Typography variant="label" color="navy" aria-live="polite">
          {t('office.students.selectedCount', { count: selection.length })}
        </Typography>
        <ActionButton
          variant="text"
          label={canSelectMore ? t('common.students.selectAll') : t('common.students.clearAll')}
          disabled={list.query.isPlaceholderData}
          isBusy={loadingAll.isPending}
          onPress={() => (canSelectMore ? selectAll() : onSelectionChange([]))}
        />
      </Row>
      <Row>
        <ActionButton
          variant="secondary"
          label={t('office.links.teacher.remove.confirm')}
          disabled={isDisabled}
          onPress={() => setChange('remove')}
        />
        <ActionButton
          label={t('office.links.teacher.addMember')}
          disabled={isDisabled}
          isBusy={isPending}
          onPress={() => setChange('add')}
          style={{ flex: 1 }}
        />
      </Row>
      {change && (
        <AccountPickerSheet
          title={t(`office.links.teacher.${change}.pick`)}
          filter={{ role: 'teacher', status: change === 'add' ? 'active' : undefined }}
          isEligible={change === 'remove' ? teachesSelection : undefined}
          onPick={(account) =>
            confirmLinkChange({ change, account, studentIds: [...selectedIds] }, selection[0])
          }
          onCreate={
            change === 'add'
              ? () => navigate('OfficeAccountForm', { role: 'korean_teacher' })
              : undefined
          }
          onClose={() => setChange(undefined)}
        />
      )}
    </BottomBar>
  );
}
