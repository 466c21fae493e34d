import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  IconAction,
  IconTile,
  Row,
  RowGroup,
  ScrollLayout,
  SummaryRow,
  Surface,
  Tag,
  Tappable,
  Typography,
} from '../../../components/ui';
import { formatDate, formatPesos } from '../../../locales/format';
import type { ScreenProps } from '../../../navigation/stack';
import { computeSessionProgress } from '../../../rules/sessionProgress';
import { buildSessionExportRoute, eraseSession } from '../../../services/sessions';
import type { Session } from '../../../services/students';
import { sizes } from '../../../theme/tokens';
import { ErasureSheet } from '../ErasureSheet';
import { FactList } from '../FactList';
import { HistoryRow } from '../HistoryRow';
import { useSessionDetail } from '../queries';
import { WorkbookRow } from '../WorkbookRow';
import { InvitationCard } from './InvitationCard';
import { formatCoordinates } from './sessionForm';
import { formatCampDates } from './SessionRow';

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

function SessionSummary({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: sessionId, counts } = session;
  const figures = [
    {
      label: t('office.students.title'),
      count: counts?.studentCount,
      open: () => navigate('OfficeStudents', { sessionId }),
    },
    {
      label: t('office.accounts.groups.parent'),
      count: counts?.parentCount,
      open: () => navigate('OfficeAccounts', { sessionId, group: 'parent' }),
    },
    {
      label: t('office.accounts.groups.teacher'),
      count: counts?.teacherCount,
      open: () => navigate('OfficeAccounts', { sessionId, group: 'teacher' }),
    },
  ];
  return (
    <Surface variant="navy">
      <Column gap="xs">
        <Row spread align="flex-start">
          <Typography color="inverseMuted" style={{ flexShrink: 1 }}>
            {formatCampDates(session)}
          </Typography>
          <Tag tone="inverse" label={t(`common.phases.${computeSessionProgress(session).stage}`)} />
        </Row>
        <Typography role="heading" variant="heading" color="inverse">
          {session.name}
        </Typography>
      </Column>
      <Row align="flex-start">
        {figures.map(({ label, count = 0, open }) => (
          <Tappable
            key={label}
            aria-label={`${label}: ${count}`}
            onPress={open}
            style={{ flex: 1, minHeight: sizes.touchTarget }}>
            <Typography variant="figure" color="inverse">
              {count}
            </Typography>
            <Typography variant="small" color="inverseMuted">
              {`${label} ›`}
            </Typography>
          </Tappable>
        ))}
      </Row>
    </Surface>
  );
}
