import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Polyline, Text } from 'react-native-svg';

import { Column } from '../../components/ui';
import { palette, textStyles } from '../../theme/tokens';
import { formatScore, formatWeek } from './labels';

const CHART_HEIGHT = 76;
const PLOT_TOP = 22;
const PLOT_HEIGHT = 30;
/** Leaves room for the first and the last label. */
const PLOT_INSET = 8;
/** Keeps a difference of a point or two from filling the chart's height. */
const MIN_SCORE_RANGE = 10;
const MIN_LABEL_SPACING = 32;
const LABEL_STYLE = {
  fontFamily: textStyles.caption.fontFamily,
  fontSize: textStyles.caption.fontSize,
  textAnchor: 'middle',
} as const;

/** A line through the scores of the reviewed weeks. */
export function ScoreTrend({ scores }: { scores: { weekNo: number; score: number }[] }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const values = scores.map(({ score }) => score);
  const highest = Math.max(...values);
  const range = Math.max(highest - Math.min(...values), MIN_SCORE_RANGE);
  const columnWidth = Math.max(width - 2 * PLOT_INSET, 0) / scores.length;
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / columnWidth);
  const points = scores.map(({ weekNo, score }, index) => ({
    weekNo,
    score,
    x: PLOT_INSET + (index + 0.5) * columnWidth,
    y: PLOT_TOP + ((highest - score) / range) * PLOT_HEIGHT,
    // Counted from the end, so that the latest score always has a label.
    hasLabel: (scores.length - 1 - index) % labelInterval === 0,
  }));
  const descriptions = scores.map(
    ({ weekNo, score }) => `${formatWeek(weekNo)} ${formatScore(score)}`
  );
  return (
    <Column
      accessible
      role="img"
      aria-label={[t('homeSchool.progress.trend'), ...descriptions].join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.violet}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points
          .filter(({ hasLabel }) => hasLabel)
          .map(({ weekNo, score, x, y }) => (
            <G key={weekNo}>
              <Circle cx={x} cy={y} r={4} fill={palette.violet} />
              <Text x={x} y={y - 9} fill={palette.violet} {...LABEL_STYLE}>
                {score}
              </Text>
              <Text x={x} y={CHART_HEIGHT - 3} fill={palette.muted} {...LABEL_STYLE}>
                {t('homeSchool.shortWeek', { weekNo })}
              </Text>
            </G>
          ))}
      </Svg>
    </Column>
  );
}
