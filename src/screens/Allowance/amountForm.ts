import * as yup from 'yup';

import { buildIntegerSchema, buildTextSchema } from '../../components/forms/schemas';
import type { AllowanceContent } from '../../services/allowance';
import { fieldLimits } from '../../services/generated/limits';

export const AMOUNT_LIMITS = fieldLimits.AllowanceContent;

/** One child's week, as typed. */
export interface AmountValues {
  paid: string;
  spent: string;
  note: string;
}

const paidSchema = buildIntegerSchema(AMOUNT_LIMITS.paid);
const spentSchema = buildIntegerSchema(AMOUNT_LIMITS.spent);

export const amountSchema: yup.ObjectSchema<AmountValues> = yup.object({
  paid: paidSchema,
  spent: spentSchema,
  note: buildTextSchema(AMOUNT_LIMITS.note),
});

export function buildInitialAmounts(weeklyAllowance: number): AmountValues {
  return { paid: String(weeklyAllowance), spent: '', note: '' };
}

/** `values` must have passed `amountSchema`. */
export function buildAllowanceContent({ paid, spent, note }: AmountValues): AllowanceContent {
  return { paid: Number(paid), spent: Number(spent), note };
}

/** An empty field counts as 0. Returns undefined while a field holds anything but an amount. */
export function previewBalance(previousBalance: number, { paid, spent }: AmountValues) {
  const [paidText, spentText] = [paid || '0', spent || '0'];
  if (!paidSchema.isValidSync(paidText) || !spentSchema.isValidSync(spentText)) return undefined;
  return previousBalance + Number(paidSchema.cast(paidText)) - Number(spentSchema.cast(spentText));
}
