import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Surface, Typography } from '../../components/ui';
import { formatDate } from '../../locales/format';
import { fieldLimits } from '../../services/generated/limits';
import type { Ratings, WeeklyRatings } from '../../services/updates';
import { palette, spacing } from '../../theme/tokens';
import { useSkillProgress } from './queries';
import { SKILLS } from './structuredFields';

const MAX_WEEK_COUNT = 6;
const CHART_HEIGHT = 56;
const MAX_RATING = fieldLimits.Ratings.speaking.maximum;

/** One small bar chart for each skill, with a bar for each week. It shows nothing before the first rating. */
export function SkillProgressCard({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const weeks = useSkillProgress(studentId).data?.weeks.slice(-MAX_WEEK_COUNT) ?? [];
  const [firstWeek] = weeks;
  if (!firstWeek) return null;
  return (
    <Surface style={styles.card}>
      <Row spread wrap style={{ rowGap: 0 }}>
        <Typography role="heading" variant="label" color="navy">
          {t('updates.progressTitle')}
        </Typography>
        <Typography variant="small" color="muted">
          {t('updates.progressSince', {
            date: formatDate(firstWeek.weekStart),
            maximum: MAX_RATING,
          })}
        </Typography>
      </Row>
      <Row align="flex-end">
        {SKILLS.map((skill) => (
          <SkillChart key={skill} skill={skill} weeks={weeks} />
        ))}
      </Row>
    </Surface>
  );
}

function SkillChart({ skill, weeks }: { skill: keyof Ratings; weeks: WeeklyRatings[] }) {
  const { t } = useTranslation();
  const name = t(`updates.skills.${skill}`);
  const ratedWeeks = weeks.filter((week) => week[skill] !== undefined);
  const latestWeek = ratedWeeks.at(-1);
  const description = ratedWeeks.map((week) =>
    t('updates.progressWeek', { date: formatDate(week.weekStart), rating: week[skill]?.toFixed(1) })
  );
  return (
    <Column
      accessible
      role="img"
      aria-label={[name, ...description].join(', ')}
      fill
      gap="xs"
      align="center">
      <Typography variant="heading" color="navy">
        {latestWeek?.[skill]?.toFixed(1) ?? '–'}
      </Typography>
      <View style={styles.bars}>
        {weeks.map((week) => (
          <View
            key={week.weekStart}
            style={[
              styles.bar,
              { height: ((week[skill] ?? 0) / MAX_RATING) * CHART_HEIGHT },
              week === latestWeek && styles.latestBar,
            ]}
          />
        ))}
      </View>
      <Typography variant="caption" color="muted">
        {name}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  bars: {
    height: CHART_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: {
    flex: 1,
    maxWidth: 14,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: palette.track,
  },
  latestBar: { backgroundColor: palette.blue },
});
