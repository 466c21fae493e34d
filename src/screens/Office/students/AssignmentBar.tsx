import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Row, Typography } from '../../../components/ui';
import type { LinkChange } from '../../../services/enrollment';
import type { Student } from '../../../services/students';
import type { AccountSummary } from '../../../services/users';
import { AccountPickerSheet } from '../accounts/AccountPickerSheet';
import { BottomBar } from '../BottomBar';
import { useLinkChange } from '../useLinkChange';

interface AssignmentBarProps {
  listed: Student[];
  selection: Student[];
  /** Undefined ends selection mode. */
  onSelectionChange: (selection: Student[] | undefined) => void;
}

/** Assigns a teacher to the selected students, or unassigns one. */
export function AssignmentBar({ listed, selection, onSelectionChange }: AssignmentBarProps) {
  const { t } = useTranslation();
  const [change, setChange] = useState<LinkChange>();
  const { confirmLinkChange, isPending } = useLinkChange(() => onSelectionChange(undefined));
  const selectedIds = new Set(selection.map(({ id }) => id));
  const unselected = listed.filter(({ id }) => !selectedIds.has(id));
  const isDisabled = selection.length === 0 || isPending;
  const teachesSelection = (teacher: AccountSummary) =>
    selection.some(({ assignedTeacherIds }) => assignedTeacherIds.includes(teacher.id));

  return (
    <BottomBar>
      <Row spread>
        <Typography variant="label" color="navy" aria-live="polite">
          {t('office.students.selectedCount', { count: selection.length })}
        </Typography>
        <ActionButton
          variant="text"
          label={
            unselected.length > 0 ? t('common.students.selectAll') : t('common.students.clearAll')
          }
          onPress={() =>
            onSelectionChange(unselected.length > 0 ? [...selection, ...unselected] : [])
          }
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
          onPick={(account) => confirmLinkChange({ change, account, studentIds: [...selectedIds] })}
          onClose={() => setChange(undefined)}
        />
      )}
    </BottomBar>
  );
}
