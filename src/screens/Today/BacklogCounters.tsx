import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Surface, Tappable, Typography } from '../../components/ui';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { openSection } from '../../navigation/destinations';
import { groupByUnrecordedWeek } from '../../rules/missingAllowance';
import type { Section } from '../../services/alerts';
import type { Today } from '../../services/today';
import { sectionStyles } from '../../theme/sections';
import { spacing } from '../../theme/tokens';

/** The work that waits for the teacher. A counter opens its oldest item, or its section at 0. */
export function BacklogCounters({ today }: { today: Today }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { threadsToAnswer, submissionsToMark } = today;
  const threadId = threadsToAnswer.oldestId;
  const submissionId = submissionsToMark?.oldestId;
  const [oldestWeek] = groupByUnrecordedWeek(today.missingAllowance);

  function openOldestWeek() {
    if (!oldestWeek) return openSection('allowance');
    navigate('AllowanceSheet', {
      sessionId: oldestWeek.sessionId,
      weekStart: oldestWeek.weekStart,
    });
  }

  return (
    <Row gap="md" align="stretch">
      <BacklogCounter
        section="questions"
        name={t('today.toAnswer')}
        count={threadsToAnswer.count}
        onPress={() =>
          threadId ? navigate('ThreadDetail', { threadId }) : openSection('questions')
        }
      />
      {submissionsToMark ? (
        <BacklogCounter
          section="home_school"
          name={t('today.toMark')}
          count={submissionsToMark.count}
          onPress={() =>
            submissionId
              ? navigate('ReviewForm', { submissionId, isFromQueue: true })
              : navigate('ReviewQueue')
          }
        />
      ) : (
        <BacklogCounter
          section="allowance"
          name={t('today.allowanceDue')}
          count={today.missingAllowance.length}
          onPress={openOldestWeek}
        />
      )}
    </Row>
  );
}

interface BacklogCounterProps {
  section: Section;
  name: string;
  count: number;
  onPress: () => void;
}

function BacklogCounter({ section, name, count, onPress }: BacklogCounterProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Tappable
      aria-label={t('today.counterLabel', { name, count })}
      onPress={onPress}
      style={styles.counter}>
      <Surface style={styles.card}>
        <Column style={styles.icon}>
          <IconTile {...sectionStyles[section]} size={isNarrow ? 32 : 40} />
        </Column>
        <Column fill>
          <Typography variant="heading" color={count > 0 ? 'navy' : 'muted'}>
            {count}
          </Typography>
          <Typography variant="small" color="muted">
            {name}
          </Typography>
        </Column>
      </Surface>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1 },
  icon: { marginTop: spacing.xs },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
});
