import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, RowGroup, SummaryRow, Surface } from '../../../components/ui';
import { formatDate, formatPesos } from '../../../locales/format';
import type { ScreenProps } from '../../../navigation/stack';
import { buildSessionExportRoute, eraseSession } from '../../../services/sessions';
import type { Session } from '../../../services/students';
import { ErasureRow } from '../ErasureRow';
import { FactList } from '../FactList';
import { HistoryRow } from '../HistoryRow';
import { useSessionDetail } from '../queries';
import { RecordLayout } from '../RecordLayout';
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
    <RecordLayout
      title={t('office.sessions.one')}
      query={query}
      onEdit={() => navigation.navigate('OfficeSessionForm', { sessionId })}
      renderRecord={(session) => <SessionCards session={session} />}
    />
  );
}

function SessionCards({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const sessionId = session.id;
  const hasEnded = session.phase === 'ended';
  return (
    <>
      <SessionSummary session={session} />
      {!hasEnded && <InvitationCard session={session} />}
      <RowGroup>
        <SummaryRow
          leading={<IconTile icon="cloud-upload" tone="blue" />}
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
        {hasEnded ? (
          <ErasureRow
            kind="session"
            name={session.name}
            detail={formatCampDates(session)}
            erase={() => eraseSession(sessionId)}
          />
        ) : (
          <SummaryRow
            leading={<IconTile icon="trash" tone="neutral" />}
            title={t('office.erasure.session.title')}
            subtitle={t('office.errors.session_not_ended')}
          />
        )}
      </RowGroup>
    </>
  );
}
