import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Glyph, showMenu, Tag, Tappable, Typography } from '../../components/ui';
import { formatDate, joinDetails } from '../../locales/format';
import { computeSessionProgress } from '../../rules/sessionProgress';
import type { Session } from '../../services/students';
import { palette, radii, sizes, spacing } from '../../theme/tokens';

interface SessionSwitcherProps {
  session: Session;
  sessions: Session[];
  onChange: (sessionId: string) => void;
}

export function SessionSwitcher({ session, sessions, onChange }: SessionSwitcherProps) {
  const { t } = useTranslation();
  const title = t('homeSchool.plan.chooseSession');
  const formatStage = (item: Session) => t(`common.phases.${computeSessionProgress(item).stage}`);
  const options = sessions.map((item) => ({
    label: item.name,
    detail: joinDetails(formatStage(item), formatDate(item.campStart, 'dateWithYear')),
    isSelected: item.id === session.id,
    onSelect: () => onChange(item.id),
  }));
  return (
    <Tappable
      aria-label={`${title}: ${session.name}`}
      onPress={() => showMenu(title, options)}
      style={styles.pill}>
      <Typography variant="label" numberOfLines={1} style={styles.name}>
        {session.name}
      </Typography>
      <Tag tone="violet" label={formatStage(session)} />
      <Glyph name="chevron-down" size={16} color={palette.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  name: { flex: 1 },
});
