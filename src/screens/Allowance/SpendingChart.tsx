import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Typography } from '../../components/ui';
import { formatPesos, joinDetails } from '../../locales/format';
import type { AllowanceWeek } from '../../services/allowance';
import { palette, radii, spacing } from '../../theme/tokens';

const MAX_WEEK_COUNT = 6;
const CHART_HEIGHT = 100;
const MIN_BAR_HEIGHT = 2;
const SERIES = [
  { field: 'paid', color: palette.track },
  { field: 'spent', color: palette.brandFill },
] as const;

/** A pair of bars for each of the latest weeks. `entries` has the newest week first. */
export function SpendingChart({ entries }: { entries: AllowanceWeek[] }) {
  const { t } = useTranslation();
  const weeks = entries.slice(0, MAX_WEEK_COUNT).reverse();
  const maxAmount = Math.max(1, ...weeks.flatMap(({ paid, spent }) => [paid, spent]));
  const computeBarHeight = (amount: number) =>
    Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * CHART_HEIGHT);
  const describeWeek = (week: AllowanceWeek) =>
    joinDetails(
      t('allowance.week', { number: week.weekNo }),
      ...SERIES.map(({ field }) => `${t(`allowance.${field}`)} ${formatPesos(week[field])}`)
    );

  return (
    <Column gap="sm" style={styles.chart}>
      <Row>
        {weeks.map((week) => (
          <Column key={week.id} accessible role="img" aria-label={describeWeek(week)} fill gap="xs">
            <Row gap="xs" align="flex-end" style={styles.bars}>
              {SERIES.map(({ field, color }) => (
                <View
                  key={field}
                  style={[
                    styles.bar,
                    { height: computeBarHeight(week[field]), backgroundColor: color },
                  ]}
                />
              ))}
            </Row>
            <Typography variant="small" color="muted" align="center" numberOfLines={1}>
              {t('allowance.shortWeek', { number: week.weekNo })}
            </Typography>
          </Column>
        ))}
      </Row>
      <Row aria-hidden gap="md" style={styles.legend}>
        {SERIES.map(({ field, color }) => (
          <Row key={field} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Typography variant="small" color="muted">
              {t(`allowance.${field}`)}
            </Typography>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.sm },
  bars: { height: CHART_HEIGHT, justifyContent: 'center' },
  bar: { flex: 1, maxWidth: 22, borderTopLeftRadius: 7, borderTopRightRadius: 7 },
  legend: { justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
