import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
import { useApiMutation } from '../../../hooks/useApiMutation';
import { refreshTopics } from '../../../offline/queryCache';
import { inviteSessionParents, type InvitationResult } from '../../../services/sessions';
import type { Session } from '../../../services/students';
import { OFFICE_TOPICS } from '../queries';

const MAX_LISTED_FAILURES = 5;

/** Invites the session's parents who were never invited. It shows nothing if there are none. */
export function InvitationCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const uninvitedCount = session.counts?.uninvitedParentCount ?? 0;
  const [progress, setProgress] = useState<{ total: number; results: InvitationResult[] }>();
  const { mutate, isPending } = useApiMutation({
    async send(total: number) {
      setProgress({ total, results: [] });
      try {
        await inviteSessionParents(session.id, (results) => setProgress({ total, results }));
      } finally {
        // An interrupted run has also invited some parents.
        await refreshTopics(OFFICE_TOPICS);
      }
    },
  });
  if (uninvitedCount === 0 && !progress) return null;

  const { total, results } = progress ?? { total: uninvitedCount, results: [] };
  const failures = results.filter(({ sent }) => !sent);
  const sentCount = results.length - failures.length;
  const isFinished = !isPending && uninvitedCount === 0;

  function describeStatus() {
    if (isPending) return t('office.invitations.progress', { done: results.length, total });
    if (isFinished) return t('office.invitations.sent', { count: sentCount });
    return t('office.invitations.uninvited', { count: uninvitedCount });
  }

  function confirmInvitations() {
    showConfirmation({
      title: t('office.invitations.confirmTitle', { count: uninvitedCount }),
      message: t('office.invitations.confirmHint'),
      confirmLabel: t('office.invitations.confirm'),
      onConfirm: () => mutate(uninvitedCount),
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
      {isPending && (
        <MeterBar fraction={results.length / total} label={t('office.invitations.send')} />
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
      {!isPending && !isFinished && (
        <ActionButton label={t('office.invitations.send')} onPress={confirmInvitations} />
      )}
    </Surface>
  );
}
