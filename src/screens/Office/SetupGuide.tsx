import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Column,
  IconTile,
  MeterBar,
  Row,
  RowGroup,
  SummaryRow,
  Surface,
  Tag,
  Typography,
} from '../../components/ui';
import type { Session } from '../../services/students';
import { useAccountList } from './queries';

/** A late enrollment in a running camp does not bring the guide back. */
export function needsSetup({ counts, today, campStart }: Session) {
  if (!counts?.studentCount) return true;
  const { uninvitedParentCount, parentCount } = counts;
  return uninvitedParentCount > 0 && (today < campStart || uninvitedParentCount === parentCount);
}

/** The four steps from an empty server to invited families. */
export function SetupGuide({ session }: { session: Session | undefined }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const teachers = useAccountList({ role: 'teacher', status: 'active' }).items;
  const sessionId = session?.id;
  const hasStudents = Boolean(session?.counts?.studentCount);
  const openSession = sessionId ? () => navigate('OfficeSession', { sessionId }) : undefined;
  const steps = [
    {
      name: 'session',
      icon: 'calendar',
      isDone: session !== undefined,
      open: openSession ?? (() => navigate('OfficeSessionForm', {})),
    },
    {
      name: 'teachers',
      icon: 'person-add',
      isDone: teachers.length > 0,
      open: () => navigate('OfficeAccounts', { group: 'teacher' }),
    },
    {
      name: 'roster',
      icon: 'cloud-upload',
      isDone: hasStudents,
      open: sessionId ? () => navigate('RosterImport', { sessionId }) : undefined,
    },
    { name: 'invite', icon: 'mail', isDone: false, open: hasStudents ? openSession : undefined },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);

  return (
    <>
      <Surface variant="navy">
        <Column gap="xs">
          <Row spread align="flex-start">
            <Typography color="inverseMuted" style={{ flexShrink: 1 }}>
              {session?.name ?? t('office.setup.welcome')}
            </Typography>
            <Tag tone="inverse" label={`${doneCount} / ${steps.length}`} />
          </Row>
          <Typography role="heading" variant="heading" color="inverse">
            {t('office.setup.title')}
          </Typography>
        </Column>
        <MeterBar isOnDark fraction={doneCount / steps.length} label={t('office.setup.title')} />
        {nextStep?.open && (
          <ActionButton
            variant="light"
            label={t(`office.setup.${nextStep.name}`)}
            onPress={nextStep.open}
          />
        )}
      </Surface>
      <RowGroup>
        {steps.map(({ name, icon, isDone, open }, index) => (
          <SummaryRow
            key={name}
            leading={
              <IconTile
                icon={isDone ? 'checkmark' : icon}
                tone={isDone ? 'green' : open ? 'brand' : 'neutral'}
              />
            }
            title={`${index + 1}. ${t(`office.setup.${name}`)}`}
            subtitle={isDone ? t('common.done') : t(`office.setup.${name}Hint`)}
            onPress={open}
          />
        ))}
      </RowGroup>
    </>
  );
}
