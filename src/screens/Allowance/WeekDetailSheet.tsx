import { useTranslation } from 'react-i18next';

import { AuthorLine } from '../../components/AuthorLine';
import { confirmDeletion } from '../../components/feedback';
import {
  ActionButton,
  Column,
  GroupHeading,
  MessageBanner,
  ModalSheet,
  Row,
  Surface,
  Typography,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatDayAndTime, formatPesos, joinDetails } from '../../locales/format';
import { formatAuthorName } from '../../locales/names';
import { canRecordAllowance } from '../../rules/allowance';
import {
  removeAllowanceEntry,
  type AllowanceEdit,
  type AllowanceWeek,
} from '../../services/allowance';
import type { Student } from '../../services/students';
import { describeAllowanceError, formatWeekRange } from './allowanceTexts';
import { AmountTile } from './AmountTile';

interface WeekDetailSheetProps {
  entry: AllowanceWeek;
  student: Student;
  onCorrect: () => void;
  onClose: () => void;
}

/** One week in full, with who recorded it and every correction. */
export function WeekDetailSheet({ entry, student, onCorrect, onClose }: WeekDetailSheetProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const removal = useApiMutation({
    send: () => removeAllowanceEntry(entry.id),
    refreshes: ['allowance'],
    isErrorInline: true,
    successMessage: t('common.deleted'),
    onSuccess: onClose,
  });

  function confirmRemoval() {
    const title = t('allowance.deleteTitle', { number: entry.weekNo });
    confirmDeletion(title, t('allowance.deleteHint'), removal.mutate);
  }

  const footer = (
    <>
      {removal.isError && (
        <MessageBanner message={describeAllowanceError(removal.error, [student])} />
      )}
      {canRecordAllowance(role, student.session) && (
        <ActionButton icon="pencil" label={t('allowance.correct')} onPress={onCorrect} />
      )}
      {role === 'admin' && (
        <ActionButton
          variant="danger"
          label={t('common.delete')}
          isBusy={removal.isPending}
          onPress={confirmRemoval}
        />
      )}
    </>
  );
  const title = joinDetails(
    t('allowance.week', { number: entry.weekNo }),
    formatWeekRange(entry.weekStart)
  );

  return (
    <ModalSheet isOpen title={title} onClose={onClose} footer={footer}>
      <Row wrap>
        {(['paid', 'spent', 'balance'] as const).map((field) => (
          <AmountTile key={field} label={t(`allowance.${field}`)} amount={entry[field]} />
        ))}
      </Row>
      {entry.note !== undefined && (
        <Typography selectable variant="post">
          {entry.note}
        </Typography>
      )}
      <AuthorLine
        author={entry.recorder}
        detail={t('allowance.recordedAt', { time: formatDayAndTime(entry.createdAt) })}
      />
      {entry.edits.length > 0 && (
        <Column gap="sm">
          <GroupHeading isSubtle title={t('allowance.historyTitle')} />
          {entry.edits.map((edit) => (
            <CorrectionCard key={edit.id} edit={edit} />
          ))}
        </Column>
      )}
    </ModalSheet>
  );
}

function CorrectionCard({ edit }: { edit: AllowanceEdit }) {
  const { t } = useTranslation();
  const { oldValues, newValues } = edit;
  const changedFields = (['paid', 'spent', 'note'] as const).filter(
    (field) => oldValues[field] !== newValues[field]
  );
  const formatValue = (value: number | string | undefined) =>
    typeof value === 'number' ? formatPesos(value) : (value ?? t('allowance.noNote'));
  return (
    <Surface variant="inset">
      <Typography variant="small" color="muted">
        {joinDetails(formatAuthorName(edit.editor), formatDayAndTime(edit.editedAt))}
      </Typography>
      {changedFields.map((field) => (
        <Row key={field} align="flex-start">
          <Typography variant="label" style={{ minWidth: 52 }}>
            {t(`allowance.${field}`)}
          </Typography>
          <Typography style={{ flex: 1 }}>
            {`${formatValue(oldValues[field])} → ${formatValue(newValues[field])}`}
          </Typography>
        </Row>
      ))}
    </Surface>
  );
}
