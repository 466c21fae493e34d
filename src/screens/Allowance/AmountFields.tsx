import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { Column, Row, Typography } from '../../components/ui';
import { formatPesos, joinDetails } from '../../locales/format';
import { AMOUNT_LIMITS, previewBalance, type AmountValues } from './amountForm';

// The components here read the AmountValues at the path `name` of the surrounding FormProvider.

interface AmountFieldsProps {
  name: string;
  /** Tells the fields of several children apart for a screen reader. */
  studentName?: string;
  hidesNote?: boolean;
  /** The path of the field that the return key moves to from the spent amount. */
  nextFieldName?: string;
}

export function AmountFields({ name, studentName, hidesNote, nextFieldName }: AmountFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext();
  const nextNames = { paid: `${name}.spent`, spent: nextFieldName, note: undefined };

  function buildFieldProps(field: keyof AmountValues) {
    const nextName = nextNames[field];
    return {
      control,
      name: `${name}.${field}`,
      label: t(`allowance.${field}`),
      'aria-label': joinDetails(studentName, t(`allowance.${field}`)),
      returnKeyType: nextName ? 'next' : 'done',
      onSubmitEditing: () => nextName && setFocus(nextName),
    } as const;
  }

  return (
    <>
      <Row align="flex-start" gap="md">
        {(['paid', 'spent'] as const).map((field) => (
          <Column key={field} fill>
            <FormTextField
              {...buildFieldProps(field)}
              selectTextOnFocus
              inputMode="numeric"
              placeholder="₱"
            />
          </Column>
        ))}
      </Row>
      {!hidesNote && (
        <FormTextField
          {...buildFieldProps('note')}
          limits={AMOUNT_LIMITS.note}
          placeholder={t('allowance.noteHint')}
        />
      )}
    </>
  );
}

/** The balance that the typed amounts would leave. It is red when it is negative. */
export function BalancePreview({
  name,
  previousBalance,
}: {
  name: string;
  previousBalance: number;
}) {
  const { t } = useTranslation();
  const amounts: AmountValues = useWatch({ name });
  const balance = previewBalance(previousBalance, amounts);
  const text = balance === undefined ? '–' : formatPesos(balance);
  return (
    <Typography
      aria-live="polite"
      aria-label={joinDetails(t('allowance.newBalance'), text)}
      variant="heading"
      color={balance !== undefined && balance < 0 ? 'red' : 'navy'}>
      {text}
    </Typography>
  );
}
