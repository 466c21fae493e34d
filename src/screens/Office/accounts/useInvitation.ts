import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { inviteUser } from '../../../services/users';
import { OFFICE_TOPICS } from '../queries';

/** Sends or resends the invitation email of the account whose id is passed to `mutate`. */
export function useInvitation() {
  const { t } = useTranslation();
  return useApiMutation({
    send: inviteUser,
    refreshes: OFFICE_TOPICS,
    successMessage: t('office.accounts.invitationSent'),
  });
}
