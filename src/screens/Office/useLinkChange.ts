import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../components/feedback';
import { showConfirmation } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { joinDetails } from '../../locales/format';
import { formatStudentName, type StudentNames } from '../../locales/names';
import { changeLinks, type LinkChange } from '../../services/enrollment';
import type { AccountSummary } from '../../services/users';
import { OFFICE_TOPICS } from './queries';

interface LinkRequest {
  change: LinkChange;
  account: AccountSummary;
  studentIds: string[];
}

const getTextKey = ({ change, account }: LinkRequest) =>
  `office.links.${account.role === 'parent' ? 'parent' : 'teacher'}.${change}` as const;

/** Gives or ends an account's access to students. It asks first, because either takes effect at once. */
export function useLinkChange(onChanged?: () => void) {
  const { t } = useTranslation();
  const { mutate, isPending } = useApiMutation({
    send: ({ change, account, studentIds }: LinkRequest) =>
      changeLinks(change, account, studentIds),
    refreshes: OFFICE_TOPICS,
    onSuccess(_result, request) {
      showSuccess(t(`${getTextKey(request)}.done`));
      onChanged?.();
    },
  });

  /** The question names `firstStudent` if the request has no other, and otherwise gives the count. */
  function confirmLinkChange(request: LinkRequest, firstStudent: StudentNames | undefined) {
    const { change, account, studentIds } = request;
    const textKey = getTextKey(request);
    const cancelsLessons = change === 'remove' && account.role === 'foreign_teacher';
    showConfirmation({
      title: t(`${textKey}.title`),
      message: [
        joinDetails(account.displayName, account.email),
        firstStudent && studentIds.length === 1
          ? t('office.links.student', { name: formatStudentName(firstStudent) })
          : t('office.students.count', { count: studentIds.length }),
        '',
        t(`office.links.${change}Hint`),
        ...(cancelsLessons ? [t('office.accounts.lessonsCancelled')] : []),
      ].join('\n'),
      confirmLabel: t(`${textKey}.confirm`),
      isDestructive: change === 'remove',
      onConfirm: () => mutate(request),
    });
  }

  return { confirmLinkChange, isPending };
}
