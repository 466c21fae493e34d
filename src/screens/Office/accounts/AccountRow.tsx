import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthorPortrait } from '../../../components/AuthorLine';
import { Column, Glyph, Row, Tag, Tappable, Typography } from '../../../components/ui';
import { i18n } from '../../../locales';
import { joinDetails } from '../../../locales/format';
import type { AccountSummary, ListedAccount } from '../../../services/users';
import { palette, spacing } from '../../../theme/tokens';

const STATUS_TONES = {
  active: 'green',
  invited: 'blue',
  uninvited: 'amber',
  deactivated: 'red',
} as const;

function getAccountStatus({ deactivatedAt, lastSignInAt, invitedAt }: AccountSummary) {
  if (deactivatedAt) return 'deactivated';
  if (lastSignInAt) return 'active';
  return invitedAt ? 'invited' : 'uninvited';
}

export function AccountStatusTag({ account }: { account: AccountSummary }) {
  const { t } = useTranslation();
  const status = getAccountStatus(account);
  return <Tag tone={STATUS_TONES[status]} label={t(`office.accounts.statuses.${status}`)} />;
}

interface AccountRowProps {
  account: AccountSummary;
  /** Follows the name, such as the role or the children. */
  detail?: string;
  onPress: () => void;
  /** A control of its own, beside the tappable area. */
  action?: ReactNode;
}

/** The status sits beside the name, so that the email has the row's full width. */
export function AccountRow({ account, detail, onPress, action }: AccountRowProps) {
  return (
    <Row gap="xs">
      <Tappable onPress={() => onPress()} style={styles.content}>
        <AuthorPortrait author={account} />
        <Column fill gap="xxs">
          <Row>
            <Typography variant="label" numberOfLines={2} style={styles.name}>
              {account.displayName}
            </Typography>
            {getAccountStatus(account) !== 'active' && <AccountStatusTag account={account} />}
          </Row>
          {[detail, account.email].filter(Boolean).map((line) => (
            <Typography key={line} variant="small" color="muted" numberOfLines={1}>
              {line}
            </Typography>
          ))}
        </Column>
        {!action && <Glyph name="chevron-forward" size={18} color={palette.muted} />}
      </Tappable>
      {action}
    </Row>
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

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
