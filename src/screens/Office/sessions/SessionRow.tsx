import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showMenu, SummaryRow, Tag } from '../../../components/ui';
import { i18n } from '../../../locales';
import { formatDate, joinDetails } from '../../../locales/format';
import { computeSessionProgress } from '../../../rules/sessionProgress';
import type { Session } from '../../../services/students';

const STAGE_TONES = {
  upcoming: 'blue',
  camp: 'brand',
  home_school: 'violet',
  ended: 'neutral',
} as const;

export function formatCampDates({ campStart, campEnd }: Session) {
  return i18n.t('office.sessions.campDates', {
    start: formatDate(campStart),
    startWithYear: formatDate(campStart, 'dateWithYear'),
    end: formatDate(campEnd),
    endWithYear: formatDate(campEnd, 'dateWithYear'),
  });
}

export function showSessionMenu(
  sessions: Session[],
  selectedId: string | undefined,
  onSelect: (sessionId: string) => void
) {
  showMenu(
    i18n.t('office.sessions.choose'),
    sessions.map((session) => ({
      label: session.name,
      detail: formatCampDates(session),
      isSelected: session.id === selectedId,
      onSelect: () => onSelect(session.id),
    }))
  );
}

export function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { stage } = computeSessionProgress(session);
  return (
    <SummaryRow
      title={session.name}
      subtitle={joinDetails(
        formatCampDates(session),
        t('office.students.count', { count: session.counts?.studentCount ?? 0 })
      )}
      trailing={<Tag tone={STAGE_TONES[stage]} label={t(`common.phases.${stage}`)} />}
      onPress={() => navigate('OfficeSession', { sessionId: session.id })}
    />
  );
}
