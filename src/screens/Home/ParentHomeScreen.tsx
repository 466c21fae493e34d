import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeLayout } from '../../components/HomeLayout';
import { ImageGrid } from '../../components/media/ImageGrid';
import { SectionTiles } from '../../components/SectionTiles';
import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import {
  Glyph,
  GroupHeading,
  IconTile,
  Row,
  RowGroup,
  SummaryRow,
  Typography,
} from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { formatAge, formatTime, joinDetails } from '../../locales/format';
import { formatFamiliarName } from '../../locales/names';
import { fetchHome, type Home, type Student } from '../../services/students';
import { sectionStyles } from '../../theme/sections';
import { palette } from '../../theme/tokens';
import { SessionCard } from './SessionCard';

export function ParentHomeScreen() {
  const { t } = useTranslation();
  return (
    <StudentGate isTab title={t('common.appName')}>
      {(student) => <ChildHome student={student} />}
    </StudentGate>
  );
}

function ChildHome({ student }: { student: Student }) {
  const query = useApiQuery({
    queryKey: ['home', student.id],
    fetchData: () => fetchHome(student.id),
    refreshOn: ['alert', 'update', 'notice', 'photo', 'photo_batch', 'student', 'session'],
  });
  const { phase, timeZone } = student.session;
  return (
    <HomeLayout
      title={<ChildSwitcher />}
      trailing={phase === 'camp' && <CampClock timeZone={timeZone} />}
      query={query}>
      {query.data && <HomeCards home={query.data} />}
    </HomeLayout>
  );
}

function CampClock({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const time = formatTime(useServerNow(10_000), timeZone);
  return (
    <Row gap="xs">
      <Glyph name="time-outline" size={15} color={palette.muted} />
      <Typography variant="small" color="muted">
        {t('home.campTime', { time })}
      </Typography>
    </Row>
  );
}

function HomeCards({ home }: { home: Home }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { student, unreadCounts, latestNotice, latestUpdate, todayPhotos } = home;
  const name = formatFamiliarName(student);
  return (
    <>
      <SessionCard session={student.session} />
      {latestNotice && (
        <RowGroup>
          <SummaryRow
            leading={
              <IconTile {...sectionStyles.notices} {...(latestNotice.urgent && { tone: 'red' })} />
            }
            title={latestNotice.title}
            subtitle={joinDetails(
              latestNotice.urgent && t('common.urgent'),
              t('home.notice'),
              formatAge(latestNotice.createdAt)
            )}
            onPress={() => navigate('NoticeDetail', { noticeId: latestNotice.id })}
          />
        </RowGroup>
      )}
      <SectionTiles unreadCounts={unreadCounts} />
      {todayPhotos.length > 0 && (
        <>
          <GroupHeading
            title={t('home.todayPhotos', { name })}
            action={{
              label: t('common.seeAll'),
              onPress: () => navigate('Gallery', { isChildOnly: true }),
            }}
          />
          <ImageGrid variant="strip" imageKeys={todayPhotos.map((photo) => photo.imageKey)} />
        </>
      )}
      <RowGroup>
        {latestUpdate && (
          <SummaryRow
            leading={<IconTile {...sectionStyles[latestUpdate.kind]} />}
            title={latestUpdate.translation ?? latestUpdate.body}
            subtitle={joinDetails(t('home.latestUpdate'), formatAge(latestUpdate.createdAt))}
            onPress={() => navigate('UpdateDetail', { updateId: latestUpdate.id })}
          />
        )}
        <SummaryRow
          leading={<StudentPortrait student={student} size={44} />}
          title={t('home.childProfile', { name })}
          subtitle={t('home.childProfileHint')}
          onPress={() => navigate('ChildProfile', { studentId: student.id })}
        />
      </RowGroup>
    </>
  );
}
