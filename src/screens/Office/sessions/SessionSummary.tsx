import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column, Row, Surface, Tag, Tappable, Typography } from '../../../components/ui';
import { computeSessionProgress } from '../../../rules/sessionProgress';
import type { Session } from '../../../services/students';
import { sizes } from '../../../theme/tokens';
import { formatCampDates } from './SessionRow';

/** The navy card of a session. Each count opens its list. */
export function SessionSummary({ session }: { session: Session }) {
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
