import { useTranslation } from 'react-i18next';

import { AuthorPortrait } from '../../../components/AuthorLine';
import { SummaryRow, Tag, type SummaryRowProps } from '../../../components/ui';
import { i18n } from '../../../locales';
import { joinDetails } from '../../../locales/format';
import type { AccountSummary, ListedAccount } from '../../../services/users';

const STATUS_TONES = {
  active: 'green',
  invited: 'blue',
  uninvited: 'amber',
  deactivated: 'red',
} as const;

export function getAccountStatus({ deactivatedAt, lastSignInAt, invitedAt }: AccountSummary) {
  if (deactivatedAt) return 'deactivated';
  if (lastSignInAt) return 'active';
  return invitedAt ? 'invited' : 'uninvited';
}

export function AccountStatusTag({ account }: { account: AccountSummary }) {
  const { t } = useTranslation();
  const status = getAccountStatus(account);
  return <Tag tone={STATUS_TONES[status]} label={t(`office.accounts.statuses.${status}`)} />;
}

interface AccountRowProps extends Pick<SummaryRowProps, 'onPress' | 'action'> {
  account: AccountSummary;
  /** Follows the name, such as the role or the children. */
  detail?: string;
}

export function AccountRow({ account, detail, ...rowProps }: AccountRowProps) {
  const isActive = getAccountStatus(account) === 'active';
  return (
    <SummaryRow
      leading={<AuthorPortrait author={account} />}
      title={account.displayName}
      subtitle={detail ? `${detail}\n${account.email}` : account.email}
      trailing={isActive ? undefined : <AccountStatusTag account={account} />}
      {...rowProps}
    />
  );
}

/** A parent's children, or the role and the class size of a staff member. */
export function describeAccount({ role, studentNames, studentCount }: ListedAccount) {
  if (role === 'parent' && studentCount > 0)
    return i18n.t('office.accounts.parentOf', { names: studentNames.join(', ') });
  return joinDetails(
    i18n.t(`common.roles.${role}`),
    studentCount > 0 && i18n.t('office.students.count', { count: studentCount })
  );
}
