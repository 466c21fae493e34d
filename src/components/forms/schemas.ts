import * as yup from 'yup';

import { i18n } from '../../locales';
import { countCharacters, normalizeText } from '../../rules/text';

/** An entry of the generated `fieldLimits`. */
export interface TextLimits {
  minLength?: number;
  maxLength: number;
}

// Messages are functions, so that they use the language at the time of validation.

/** Text that is normalized and counted as the server does it. It is required if it has a `minLength`. */
export function buildTextSchema({ minLength = 0, maxLength }: TextLimits) {
  return yup
    .string()
    .defined()
    .transform(normalizeText)
    .test(
      'required',
      () => i18n.t('common.validation.required'),
      (text) => minLength === 0 || text !== ''
    )
    .test(
      'maxLength',
      () => i18n.t('common.validation.tooLong', { count: maxLength }),
      (text) => countCharacters(text) <= maxLength
    );
}

export function buildEmailSchema(limits: TextLimits) {
  return buildTextSchema(limits)
    .lowercase()
    .email(() => i18n.t('common.validation.email'));
}

/** The text of a number field. Convert it with `Number` when sending. */
export function buildIntegerSchema({ minimum, maximum }: { minimum: number; maximum: number }) {
  return yup
    .string()
    .defined()
    .transform((text: string) => text.replace(/[,\s]/g, ''))
    .test(
      'range',
      () =>
        i18n.t('common.validation.range', { minimum, maximum: maximum.toLocaleString('en-US') }),
      (text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum
    );
}
