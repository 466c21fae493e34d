import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import type { ObjectSchema } from 'yup';

import { readDraft, removeDraft, saveDraft } from '../../offline/drafts';

interface DraftFormOptions<Values extends FieldValues> {
  /** Names the form and its record. It must not change while the form is mounted. */
  draftKey: string;
  schema: ObjectSchema<Values>;
  defaultValues: Values;
  /** Values from the route, which win over the draft. */
  overrides?: Partial<Values>;
  /**
   * Set when `defaultValues` is a stored record. The draft then holds only the changed fields, so
   * that it does not undo what someone else changes in the other fields.
   */
  isEdit?: boolean;
}

function pickChangedFields(values: FieldValues, originalValues: FieldValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalValues[name])
    )
  );
}

/** A validated form whose values survive leaving the screen and closing the app. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  schema,
  defaultValues,
  overrides,
  isEdit,
}: DraftFormOptions<Values>) {
  const [originalValues] = useState(defaultValues);
  const [initialValues] = useState(() => ({
    ...defaultValues,
    ...readDraft<Values>(draftKey),
    ...overrides,
  }));
  const form = useForm<Values>({
    // yup cannot reduce its inferred type to a generic `Values`.
    resolver: yupResolver(schema) as unknown as Resolver<Values>,
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) =>
          name && saveDraft(draftKey, isEdit ? pickChangedFields(values, originalValues) : values),
      }),
    [subscribe, draftKey, isEdit, originalValues]
  );
  const idempotencyStorageKey = `${draftKey}:idempotency-key`;

  return {
    form,

    /** The same key until the draft is cleared, so that saving again after a lost response is safe. */
    getIdempotencyKey() {
      const key = readDraft<string>(idempotencyStorageKey) ?? randomUUID();
      saveDraft(idempotencyStorageKey, key);
      return key;
    },

    /** Call it once the values are saved or queued. */
    clearDraft() {
      removeDraft(draftKey);
      removeDraft(idempotencyStorageKey);
    },
  };
}
