import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../feedback';
import { IconAction } from '../ui';

/** For the title bar of a form, since leaving a form keeps its draft. */
export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <IconAction
      icon="arrow-undo-outline"
      label={t('common.drafts.discard')}
      onPress={() =>
        confirmDeletion(t('common.drafts.discardTitle'), t('common.drafts.discardHint'), onDiscard)
      }
    />
  );
}
