import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useOutboxStatusText } from '../../components/OutboxCard';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import { IconAction, IconTile, SummaryRow } from '../../components/ui';
import { getServerNow } from '../../context/account';
import { i18n } from '../../locales';
import { formatAge, formatDay, joinDetails } from '../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import type { OutboxItem } from '../../offline/outbox';
import type { TodayChild } from '../../services/today';
import { sectionStyles } from '../../theme/sections';

function formatDaysAgo(instant: string | Date) {
  const count = differenceInCalendarDays(getServerNow(), instant);
  return count > 1 ? i18n.t('today.daysAgo', { count }) : formatDay(instant);
}

interface CampChildRowProps {
  child: TodayChild;
  /** A post about the child that is still in the outbox. */
  queuedPost: OutboxItem | undefined;
  onPost: () => void;
}

/** The row opens the child's profile and health note, and its button starts a post. */
export function CampChildRow({ child, queuedPost, onPost }: CampChildRowProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const outboxStatusText = useOutboxStatusText(queuedPost);
  const { hasHealthNote, hasUpdateToday, lastUpdateAt } = child;
  const name = formatStudentName(child);
  const lastUpdateText = lastUpdateAt
    ? t('today.lastUpdate', { time: formatAge(lastUpdateAt, formatDaysAgo) })
    : t('today.noUpdate');
  const subtitle = joinDetails(
    formatOtherStudentName(child),
    queuedPost ? outboxStatusText : lastUpdateText
  );
  return (
    <SummaryRow
      aria-label={joinDetails(name, subtitle, hasHealthNote && t('today.healthNote'))}
      leading={<StudentPortrait student={child} />}
      title={name}
      subtitle={subtitle}
      trailing={hasHealthNote && <IconTile {...sectionStyles.health} size={28} />}
      action={
        <IconAction
          variant={hasUpdateToday || queuedPost ? 'plain' : 'tinted'}
          icon="create-outline"
          label={t('today.postAbout', { name })}
          onPress={onPost}
        />
      }
      onPress={() => navigate('ChildProfile', { studentId: child.id })}
    />
  );
}
