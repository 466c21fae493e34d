import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeLayout } from '../../components/HomeLayout';
import { SectionTiles } from '../../components/SectionTiles';
import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { GroupHeading, IconAction, IconTile, Row, RowGroup, SummaryRow } from '../../components/ui';
import type { OfficeOverview } from '../../services/office';
import { AttentionTiles } from './AttentionTiles';
import { useOfficeOverview } from './queries';
import { SessionRow } from './sessions/SessionRow';
import { SessionSummary } from './sessions/SessionSummary';
import { needsSetup, SetupGuide } from './SetupGuide';

export function OfficeHomeScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useOfficeOverview();
  return (
    <HomeLayout
      menu={<OfficeMenu />}
      title={t('office.home.title')}
      trailing={
        <IconAction
          icon="search"
          label={t('office.home.findStudent')}
          onPress={() => navigate('OfficeStudents', {})}
        />
      }
      query={query}>
      {query.data && <OverviewCards overview={query.data} />}
    </HomeLayout>
  );
}

function OverviewCards({ overview }: { overview: OfficeOverview }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { sessions } = overview;
  const setupSession = sessions.find(needsSetup);
  const leadSession = sessions.find(({ campStart, today }) => campStart <= today) ?? sessions[0];
  const hasStudents = sessions.some(({ counts }) => counts?.studentCount);
  return (
    <>
      {setupSession || !leadSession ? (
        <SetupGuide session={setupSession} />
      ) : (
        <SessionSummary session={leadSession} />
      )}
      {hasStudents && <AttentionTiles overview={overview} />}
      {sessions.length > 0 && (
        <>
          <GroupHeading
            title={t('office.home.currentSessions')}
            action={{
              label: t('office.sessions.new'),
              onPress: () => navigate('OfficeSessionForm', {}),
            }}
          />
          <RowGroup>
            {sessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </RowGroup>
        </>
      )}
      <OfficeMenu />
    </>
  );
}

function OfficeMenu() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <GroupHeading title={t('office.home.manage')} />
      <RowGroup>
        <SummaryRow
          leading={<IconTile icon="school" tone="brand" />}
          title={t('office.students.title')}
          subtitle={t('office.home.studentsHint')}
          onPress={() => navigate('OfficeStudents', {})}
        />
        <SummaryRow
          leading={<IconTile icon="people" tone="green" />}
          title={t('office.accounts.title')}
          subtitle={t('office.home.accountsHint')}
          onPress={() => navigate('OfficeAccounts', {})}
        />
        <SummaryRow
          leading={<IconTile icon="calendar" tone="blue" />}
          title={t('office.sessions.title')}
          subtitle={t('office.home.sessionsHint')}
          onPress={() => navigate('OfficeSessions')}
        />
        <SummaryRow
          leading={<IconTile icon="time" tone="navy" />}
          title={t('office.audit.title')}
          subtitle={t('office.home.auditHint')}
          onPress={() => navigate('OfficeAuditLog', {})}
        />
      </RowGroup>
      <Row spread>
        <GroupHeading title={t('office.home.content')} />
        <ChildSwitcher allowsAll />
      </Row>
      <SectionTiles />
    </>
  );
}
