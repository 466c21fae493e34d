import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../feedback';
import { ActionButton } from '../ui';

/** For the title bar of a form, since leaving a form keeps its draft. */
export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="quiet"
      label={t('common.drafts.discard')}
      onPress={() =>
        confirmDeletion(t('common.drafts.discardTitle'), t('common.drafts.discardHint'), onDiscard)
      }
    />
  );
}
