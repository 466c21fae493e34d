import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconAction,
  IconTile,
  RowGroup,
  ScrollLayout,
  SummaryRow,
  Surface,
} from '../../../components/ui';
import { formatDate, formatPesos } from '../../../locales/format';
import type { ScreenProps } from '../../../navigation/stack';
import { buildSessionExportRoute, eraseSession } from '../../../services/sessions';
import type { Session } from '../../../services/students';
import { ErasureSheet } from '../ErasureSheet';
import { FactList } from '../FactList';
import { HistoryRow } from '../HistoryRow';
import { useSessionDetail } from '../queries';
import { WorkbookRow } from '../WorkbookRow';
import { InvitationCard } from './InvitationCard';
import { formatCoordinates } from './sessionForm';
import { formatCampDates } from './SessionRow';
import { SessionSummary } from './SessionSummary';

export function SessionDetailScreen({ route, navigation }: ScreenProps<'OfficeSession'>) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useSessionDetail(sessionId);
  return (
    <ScrollLayout
      title={t('office.sessions.one')}
      query={query}
      trailing={
        query.data && (
          <IconAction
            icon="pencil"
            label={t('common.edit')}
            onPress={() => navigation.navigate('OfficeSessionForm', { sessionId })}
          />
        )
      }>
      {query.data && <SessionCards session={query.data} />}
    </ScrollLayout>
  );
}

function SessionCards({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isErasing, setIsErasing] = useState(false);
  const sessionId = session.id;
  const hasEnded = session.phase === 'ended';
  return (
    <>
      <SessionSummary session={session} />
      {!hasEnded && <InvitationCard session={session} />}
      <RowGroup>
        <SummaryRow
          leading={<IconTile icon="document-attach" tone="blue" />}
          title={t('roster.title')}
          subtitle={t('office.setup.rosterHint')}
          onPress={() => navigate('RosterImport', { sessionId })}
        />
        <WorkbookRow
          title={t('office.sessions.export')}
          subtitle={t('office.sessions.exportHint')}
          route={buildSessionExportRoute(sessionId)}
          fileName={t('office.sessions.exportFileName', { date: session.campStart })}
        />
        <HistoryRow recordId={sessionId} />
      </RowGroup>
      <Surface>
        <FactList
          facts={[
            [t('office.sessions.homeSchoolEnd'), formatDate(session.homeSchoolEnd, 'dateWithYear')],
            [t('office.sessions.address'), session.address],
            [t('office.sessions.coordinates'), formatCoordinates(session)],
            [t('office.sessions.emergencyPhone'), session.emergencyPhone],
            [t('office.sessions.weeklyAllowance'), formatPesos(session.weeklyAllowance)],
            [t('office.sessions.timeZone'), session.timeZone],
          ]}
        />
      </Surface>
      <RowGroup>
        <SummaryRow
          isDestructive={hasEnded}
          leading={<IconTile icon="trash" tone={hasEnded ? 'red' : 'neutral'} />}
          title={t('office.erasure.session.title')}
          subtitle={hasEnded ? t('office.erasure.hint') : t('office.errors.session_not_ended')}
          onPress={hasEnded ? () => setIsErasing(true) : undefined}
        />
      </RowGroup>
      {isErasing && (
        <ErasureSheet
          kind="session"
          name={session.name}
          detail={formatCampDates(session)}
          erase={() => eraseSession(sessionId)}
          onClose={() => setIsErasing(false)}
        />
      )}
    </>
  );
}
