import { useTranslation } from 'react-i18next';

import { AuthorPortrait, RoleTag } from '../../../components/AuthorLine';
import {
  ActionButton,
  Column,
  IconTile,
  Row,
  RowGroup,
  Separator,
  showConfirmation,
  SummaryRow,
  Surface,
  Typography,
} from '../../../components/ui';
import { useCurrentUser } from '../../../context/AccountContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { formatDayAndTime } from '../../../locales/format';
import type { ScreenProps } from '../../../navigation/stack';
import { deactivateUser, reactivateUser, type AccountDetail } from '../../../services/users';
import { FactList } from '../FactList';
import { HistoryRow } from '../HistoryRow';
import { OFFICE_TOPICS, useAccountDetail } from '../queries';
import { RecordLayout } from '../RecordLayout';
import { AccountStatusTag } from './AccountRow';
import { LinkedStudents } from './LinkedStudents';
import { useInvitation } from './useInvitation';

export function AccountDetailScreen({ route, navigation }: ScreenProps<'OfficeAccount'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const isOwnAccount = useCurrentUser().id === accountId;
  const query = useAccountDetail(accountId);
  return (
    <RecordLayout
      title={t('office.accounts.one')}
      query={query}
      onEdit={() => navigation.navigate('OfficeAccountForm', { accountId })}
      renderRecord={(account) => (
        <>
          <AccountCard account={account} />
          {account.role !== 'admin' && <LinkedStudents account={account} />}
          <RowGroup>
            <HistoryRow recordId={accountId} />
            {!isOwnAccount && <ActivationRow account={account} />}
          </RowGroup>
        </>
      )}
    />
  );
}

function AccountCard({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const invitation = useInvitation();
  const { invitedAt, lastSignInAt, deactivatedAt } = account;
  return (
    <Surface>
      <Row gap="lg">
        <AuthorPortrait author={account} size={68} />
        <Column fill gap="xs">
          <Row wrap gap="xs">
            <RoleTag role={account.role} />
            <AccountStatusTag account={account} />
          </Row>
          <Typography role="heading" variant="heading" color="navy">
            {account.displayName}
          </Typography>
        </Column>
      </Row>
      <Separator />
      <FactList
        facts={[
          [t('office.accounts.email'), account.email],
          [t('profile.language'), t(`profile.languages.${account.locale}`)],
          [t('office.accounts.invitedAt'), invitedAt && formatDayAndTime(invitedAt)],
          [t('office.accounts.lastSignInAt'), lastSignInAt && formatDayAndTime(lastSignInAt)],
        ]}
      />
      {!deactivatedAt && (
        <ActionButton
          variant={lastSignInAt ? 'secondary' : 'primary'}
          icon="mail"
          label={invitedAt ? t('office.accounts.inviteAgain') : t('office.accounts.invite')}
          isBusy={invitation.isPending}
          onPress={() => invitation.mutate(account.id)}
        />
      )}
    </Surface>
  );
}

function ActivationRow({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const isActive = account.deactivatedAt === undefined;
  const textKey = `office.accounts.${isActive ? 'deactivate' : 'reactivate'}` as const;
  const change = useApiMutation({
    send: () => (isActive ? deactivateUser(account.id) : reactivateUser(account.id)),
    refreshes: OFFICE_TOPICS,
    successMessage: t(`${textKey}.done`),
  });
  const hint = t(`${textKey}.hint`);
  const cancelsLessons = isActive && account.role === 'foreign_teacher';
  return (
    <SummaryRow
      isDestructive={isActive}
      disabled={change.isPending}
      leading={<IconTile icon={isActive ? 'ban' : 'refresh'} tone={isActive ? 'red' : 'green'} />}
      title={t(`${textKey}.label`)}
      onPress={() =>
        showConfirmation({
          title: t(`${textKey}.title`, { name: account.displayName }),
          message: cancelsLessons ? `${hint}\n${t('office.accounts.lessonsCancelled')}` : hint,
          confirmLabel: t(`${textKey}.confirm`),
          isDestructive: isActive,
          onConfirm: change.mutate,
        })
      }
    />
  );
}
