import { showMenu } from '../../components/ui';
import { i18n } from '../../locales';
import { formatDate, joinDetails } from '../../locales/format';
import type { Session } from '../../services/students';

/** Stands in for a session id. */
export const ALL_SESSIONS = 'all';

export function describeSessionChoice(sessions: Session[], choice: string) {
  return choice === ALL_SESSIONS
    ? i18n.t('notices.allSessions')
    : sessions.find(({ id }) => id === choice)?.name;
}

/** `choice` is a session id or ALL_SESSIONS. */
export function showSessionMenu(
  title: string,
  sessions: Session[],
  choice: string,
  onChange: (choice: string) => void
) {
  const buildOption = (value: string, label: string, detail?: string) => ({
    label,
    detail,
    isSelected: value === choice,
    onSelect: () => onChange(value),
  });
  showMenu(title, [
    buildOption(ALL_SESSIONS, i18n.t('notices.allSessions')),
    ...sessions.map(({ id, name, campStart, campEnd, phase }) =>
      buildOption(
        id,
        name,
        joinDetails(
          `${formatDate(campStart, 'dateWithYear')} – ${formatDate(campEnd, 'dateWithYear')}`,
          phase === 'ended' && i18n.t('common.phases.ended')
        )
      )
    ),
  ]);
}
