import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { showErrorMessage } from '../../components/feedback';
import { DiscardDraftButton } from '../../components/forms/DiscardDraftButton';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import {
  ActionButton,
  Column,
  FormLayout,
  GroupHeading,
  MessageBanner,
  Row,
  Surface,
  Typography,
  type QueryState,
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { formatPesos, joinDetails } from '../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import {
  addAllowanceWeek,
  type AllowanceSheet,
  type AllowanceSheetRow,
} from '../../services/allowance';
import { fieldLimits } from '../../services/generated/limits';
import { describeAllowanceError } from './allowanceTexts';
import { AmountFields, BalancePreview } from './AmountFields';
import {
  amountSchema,
  buildAllowanceContent,
  buildInitialAmounts,
  type AmountValues,
} from './amountForm';
import { useErrorReset } from './useErrorReset';

const MAX_ENTRY_COUNT = fieldLimits.AllowanceWeekInput.entries.maxItems;

/** By student id. */
type SheetValues = Record<string, AmountValues>;

/** A row that the teacher has not changed is neither validated nor saved. */
function isFilledIn(amounts: AmountValues, weeklyAllowance: number) {
  const initial = buildInitialAmounts(weeklyAllowance);
  return (['paid', 'spent', 'note'] as const).some((field) => amounts[field] !== initial[field]);
}

function buildSheetSchema(studentIds: string[], weeklyAllowance: number) {
  const rowSchema = yup.lazy((amounts: AmountValues) =>
    isFilledIn(amounts, weeklyAllowance) ? amountSchema : yup.mixed<AmountValues>().required()
  );
  return yup.object(Object.fromEntries(studentIds.map((id) => [id, rowSchema])));
}

interface ClassSheetFormProps {
  sheet: AllowanceSheet;
  /** The children without an entry for the week. */
  rows: AllowanceSheetRow[];
  query: QueryState;
  header: ReactNode;
  /** Shown below the fields. */
  children: ReactNode;
}

export function ClassSheetForm({ sheet, rows, query, header, children }: ClassSheetFormProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { weekStart, session } = sheet;
  const { weeklyAllowance } = session;
  const students = rows.map((row) => row.student);
  const studentIds = students.map(({ id }) => id);
  const { form, clearDraft } = useDraftForm<SheetValues>({
    draftKey: `allowance-sheet:${session.id}:${weekStart}`,
    schema: buildSheetSchema(studentIds, weeklyAllowance),
    defaultValues: Object.fromEntries(
      studentIds.map((id) => [id, buildInitialAmounts(weeklyAllowance)])
    ),
  });
  const listFilledRows = (values: SheetValues) =>
    Object.entries(values).filter(
      ([id, amounts]) => studentIds.includes(id) && isFilledIn(amounts, weeklyAllowance)
    );
  const filledCount = useWatch({
    control: form.control,
    compute: (values: SheetValues) => listFilledRows(values).length,
  });

  const saving = useApiMutation({
    send: (values: SheetValues) =>
      addAllowanceWeek({
        weekStart,
        entries: listFilledRows(values).map(([studentId, amounts]) => ({
          ...buildAllowanceContent(amounts),
          studentId,
        })),
      }),
    refreshes: ['allowance'],
    isErrorInline: true,
    successMessage: t('common.saved'),
    onSuccess(_, savedValues) {
      // A row that was filled in during the request is not saved yet, so the draft must stay.
      const savedIds = listFilledRows(savedValues).map(([id]) => id);
      if (listFilledRows(form.getValues()).every(([id]) => savedIds.includes(id))) clearDraft();
    },
  });
  useErrorReset(form, saving);

  function saveSheet(values: SheetValues) {
    if (filledCount <= MAX_ENTRY_COUNT) saving.mutate(values);
    else showErrorMessage(t('allowance.sheet.tooMany', { count: MAX_ENTRY_COUNT }));
  }

  function discardSheet() {
    clearDraft();
    closeScreen();
  }

  const footer = (
    <>
      {saving.isError && <MessageBanner message={describeAllowanceError(saving.error, students)} />}
      <ActionButton
        label={
          filledCount > 0 ? t('allowance.sheet.submit', { count: filledCount }) : t('common.save')
        }
        disabled={filledCount === 0}
        isBusy={saving.isPending}
        onPress={form.handleSubmit(saveSheet, () => showErrorMessage(t('allowance.sheet.invalid')))}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormLayout
        title={t('allowance.sheet.title')}
        trailing={filledCount > 0 && <DiscardDraftButton onDiscard={discardSheet} />}
        query={query}
        footer={footer}>
        {header}
        <Column gap="xs">
          <GroupHeading title={t('allowance.sheet.unrecorded')} />
          <Typography variant="small" color="muted">
            {t('allowance.sheet.skipHint')}
          </Typography>
        </Column>
        {rows.map((row, index) => (
          <StudentCard
            key={row.student.id}
            row={row}
            weeklyAllowance={weeklyAllowance}
            nextStudentId={studentIds[index + 1]}
          />
        ))}
        {children}
      </FormLayout>
    </FormProvider>
  );
}

interface StudentCardProps {
  row: AllowanceSheetRow;
  weeklyAllowance: number;
  nextStudentId: string | undefined;
}

function StudentCard({ row, weeklyAllowance, nextStudentId }: StudentCardProps) {
  const { t } = useTranslation();
  const { student, previousBalance } = row;
  const name = joinDetails(formatStudentName(student), formatOtherStudentName(student));
  const isFilled = isFilledIn(useWatch<SheetValues, string>({ name: student.id }), weeklyAllowance);
  return (
    <Surface>
      <Row gap="md">
        <StudentPortrait student={student} />
        <Column fill gap="xxs">
          <Typography variant="label" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="small" color="muted">
            {t('allowance.previousBalance', { amount: formatPesos(previousBalance) })}
          </Typography>
        </Column>
        {isFilled && <BalancePreview name={student.id} previousBalance={previousBalance} />}
      </Row>
      <AmountFields
        name={student.id}
        studentName={name}
        hidesNote={!isFilled}
        nextFieldName={nextStudentId && `${nextStudentId}.spent`}
      />
    </Surface>
  );
}
