import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, FormLayout } from '../ui';
import { DiscardDraftButton } from './DiscardDraftButton';

interface EditFormLayoutProps {
  title: string;
  isSaving: boolean;
  onSave: () => void;
  onDiscard: () => void;
  children: ReactNode;
}

/** The page that edits a stored record: its fields, "Save", and a button that discards the draft. */
export function EditFormLayout({
  title,
  isSaving,
  onSave,
  onDiscard,
  children,
}: EditFormLayoutProps) {
  const { t } = useTranslation();
  return (
    <FormLayout
      title={title}
      trailing={<DiscardDraftButton onDiscard={onDiscard} />}
      footer={<ActionButton label={t('common.save')} isBusy={isSaving} onPress={onSave} />}>
      {children}
    </FormLayout>
  );
}
