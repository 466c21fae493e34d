import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Column,
  IconTile,
  MessageBanner,
  MeterBar,
  Row,
  showConfirmation,
  SummaryRow,
  Surface,
  Typography,
} from '../../../components/ui';
import type { Session } from '../../../services/students';
import { useInvitationRun } from './useInvitationRun';

const MAX_LISTED_FAILURES = 5;

/** Invites the session's parents who were never invited. It shows nothing if there are none. */
export function InvitationCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const uninvitedCount = session.counts?.uninvitedParentCount ?? 0;
  const { progress, results, startRun } = useInvitationRun(session.id);
  const failures = results.filter(({ sent }) => !sent);
  const sentCount = results.length - failures.length;
  const isFinished = !progress && uninvitedCount === 0;
  if (isFinished && sentCount === 0) return null;

  function describeStatus() {
    if (progress) return t('office.invitations.progress', { ...progress });
    if (isFinished) return t('office.invitations.sent', { count: sentCount });
    return t('office.invitations.uninvited', { count: uninvitedCount });
  }

  function confirmInvitations() {
    showConfirmation({
      title: t('office.invitations.confirmTitle', { count: uninvitedCount }),
      message: t('office.invitations.confirmHint'),
      confirmLabel: t('office.invitations.confirm'),
      onConfirm: () => startRun(uninvitedCount),
    });
  }

  return (
    <Surface>
      <Row gap="md">
        <IconTile icon={isFinished ? 'checkmark' : 'mail'} tone={isFinished ? 'green' : 'amber'} />
        <Column fill gap="xxs">
          <Typography variant="label" aria-live="polite">
            {describeStatus()}
          </Typography>
          <Typography variant="small" color="muted">
            {isFinished ? t('office.invitations.sentHint') : t('office.invitations.hint')}
          </Typography>
        </Column>
      </Row>
      {progress && (
        <MeterBar
          fraction={progress.doneCount / progress.totalCount}
          label={t('office.invitations.send')}
        />
      )}
      {failures.length > 0 && !isFinished && (
        <Column>
          <MessageBanner message={t('office.invitations.failed', { count: failures.length })} />
          {failures.slice(0, MAX_LISTED_FAILURES).map(({ userId, displayName, email }) => (
            <SummaryRow
              key={userId}
              title={displayName}
              subtitle={email}
              onPress={() => navigate('OfficeAccount', { accountId: userId })}
            />
          ))}
        </Column>
      )}
      {!progress && !isFinished && (
        <ActionButton label={t('office.invitations.send')} onPress={confirmInvitations} />
      )}
    </Surface>
  );
}
