import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { DateTimeField } from '../../components/forms/DateTimeField';
import { SheetFormFooter } from '../../components/forms/SheetFormFooter';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { Column, MessageBanner, ModalSheet, Row, Surface, Typography } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatPesos, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import {
  findPreviousBalance,
  getWeekEnd,
  getWeekNumber,
  getWeekStart,
  isWeekInPeriod,
} from '../../rules/allowance';
import {
  addAllowanceWeek,
  correctAllowanceEntry,
  type AllowanceLedger,
  type AllowanceWeek,
} from '../../services/allowance';
import { describeAllowanceError, formatWeekRange } from './allowanceTexts';
import { AmountFields, BalancePreview } from './AmountFields';
import {
  amountSchema,
  buildAllowanceContent,
  buildInitialAmounts,
  type AmountValues,
} from './amountForm';
import { useErrorReset } from './useErrorReset';

interface WeekValues {
  weekStart: string;
  amounts: AmountValues;
}

const weekSchema: yup.ObjectSchema<WeekValues> = yup.object({
  weekStart: yup.string().required(),
  amounts: amountSchema,
});

interface WeekFormSheetProps {
  ledger: AllowanceLedger;
  initialWeekStart: string;
  /** The week to correct. Without it, the sheet adds a week. */
  entry?: AllowanceWeek;
  onClose: () => void;
}

/** Adds or corrects one week of one child. Mount it to open it, and unmount it in `onClose`. */
export function WeekFormSheet({ ledger, initialWeekStart, entry, onClose }: WeekFormSheetProps) {
  const { t } = useTranslation();
  const { student } = ledger;
  const { form, clearDraft } = useDraftForm({
    draftKey: entry ? `allowance-edit:${entry.id}` : `allowance:${student.id}`,
    isEdit: entry !== undefined,
    schema: weekSchema,
    defaultValues: {
      weekStart: initialWeekStart,
      amounts: entry
        ? { paid: String(entry.paid), spent: String(entry.spent), note: entry.note ?? '' }
        : buildInitialAmounts(student.session.weeklyAllowance),
    },
  });
  const weekField = useController({ control: form.control, name: 'weekStart' }).field;
  const previousBalance = findPreviousBalance(ledger.entries, weekField.value);

  async function saveWeek({ weekStart, amounts }: WeekValues) {
    const content = buildAllowanceContent(amounts);
    if (entry) await correctAllowanceEntry(entry.id, content);
    else await addAllowanceWeek({ weekStart, entries: [{ ...content, studentId: student.id }] });
  }

  function closeForm() {
    clearDraft();
    onClose();
  }

  const saving = useApiMutation({
    send: saveWeek,
    refreshes: ['allowance'],
    isErrorInline: true,
    successMessage: t('common.saved'),
    onSuccess: closeForm,
  });
  useErrorReset(form, saving);

  const footer = (
    <>
      {saving.isError && (
        <MessageBanner message={describeAllowanceError(saving.error, [student])} />
      )}
      <SheetFormFooter
        submitLabel={t('common.save')}
        isSaving={saving.isPending}
        onSubmit={form.handleSubmit((values) => saving.mutate(values))}
        onDiscard={closeForm}
      />
    </>
  );
  const title = entry
    ? t('allowance.correctTitle', { number: entry.weekNo })
    : t('allowance.addWeekTitle', { name: formatStudentName(student) });

  return (
    <FormProvider {...form}>
      <ModalSheet isOpen title={title} onClose={onClose} footer={footer}>
        {entry ? (
          <Typography variant="small" color="muted">
            {t('allowance.correctHint')}
          </Typography>
        ) : (
          <WeekField ledger={ledger} weekStart={weekField.value} onChange={weekField.onChange} />
        )}
        <AmountFields name="amounts" nextFieldName="amounts.note" />
        <Surface variant="inset">
          <Row spread>
            <Column fill gap="xxs">
              <Typography variant="label">{t('allowance.newBalance')}</Typography>
              <Typography variant="small" color="muted">
                {t('allowance.previousBalance', { amount: formatPesos(previousBalance) })}
              </Typography>
            </Column>
            <BalancePreview name="amounts" previousBalance={previousBalance} />
          </Row>
        </Surface>
      </ModalSheet>
    </FormProvider>
  );
}

interface WeekFieldProps {
  ledger: AllowanceLedger;
  weekStart: string;
  onChange: (weekStart: string) => void;
}

function WeekField({ ledger, weekStart, onChange }: WeekFieldProps) {
  const { t } = useTranslation();

  function findProblem() {
    if (!isWeekInPeriod(ledger, weekStart))
      return t('allowance.errors.allowance_week_outside_camp');
    const isRecorded = ledger.entries.some((entry) => entry.weekStart === weekStart);
    return isRecorded ? t('allowance.weekRecorded') : undefined;
  }

  return (
    <DateTimeField
      mode="date"
      label={t('allowance.weekField')}
      value={weekStart}
      minimum={ledger.firstWeekStart}
      maximum={getWeekEnd(ledger.lastWeekStart)}
      onChange={(date) => onChange(getWeekStart(date))}
      hint={joinDetails(
        t('allowance.week', { number: getWeekNumber(ledger, weekStart) }),
        formatWeekRange(weekStart)
      )}
      error={findProblem()}
    />
  );
}
