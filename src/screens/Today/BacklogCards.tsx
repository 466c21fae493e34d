import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  IconTile,
  Row,
  RowGroup,
  SummaryRow,
  Surface,
  Tappable,
  Typography,
} from '../../components/ui';
import { formatDate } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import { openSection } from '../../navigation/destinations';
import { groupByUnrecordedWeek, type UnrecordedWeek } from '../../rules/missingAllowance';
import type { Section } from '../../services/alerts';
import type { Today } from '../../services/today';
import { sectionStyles } from '../../theme/sections';
import { spacing } from '../../theme/tokens';

const MAX_LISTED_NAME_COUNT = 2;

/** The work that waits for the teacher. A counter opens its oldest item, or its section at 0. */
export function BacklogCards({ today }: { today: Today }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { threadsToAnswer, submissionsToMark } = today;
  const threadId = threadsToAnswer.oldestId;
  const submissionId = submissionsToMark?.oldestId;
  const weeks = groupByUnrecordedWeek(today.missingAllowance);
  const [oldestWeek] = weeks;
  const openWeek = ({ sessionId, weekStart }: UnrecordedWeek) =>
    navigate('AllowanceSheet', { sessionId, weekStart });

  function listNames({ students }: UnrecordedWeek) {
    const names = students.slice(0, MAX_LISTED_NAME_COUNT).map(formatStudentName).join(', ');
    const count = students.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t('today.namesAndMore', { names, count }) : names;
  }

  return (
    <>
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
                ? navigate('SubmissionDetail', { submissionId })
                : navigate('ReviewQueue')
            }
          />
        ) : (
          <BacklogCounter
            section="allowance"
            name={t('today.allowanceDue')}
            count={today.missingAllowance.length}
            onPress={() => (oldestWeek ? openWeek(oldestWeek) : openSection('allowance'))}
          />
        )}
      </Row>
      {weeks.length > 0 && (
        <RowGroup>
          {weeks.map((week) => (
            <SummaryRow
              key={`${week.sessionId}:${week.weekStart}`}
              leading={<IconTile {...sectionStyles.allowance} icon="calendar" size={40} />}
              title={t('today.allowanceWeek', { date: formatDate(week.weekStart) })}
              subtitle={listNames(week)}
              onPress={() => openWeek(week)}
            />
          ))}
        </RowGroup>
      )}
    </>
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
  return (
    <Tappable
      aria-label={t('today.counterLabel', { name, count })}
      onPress={onPress}
      style={styles.counter}>
      <Surface style={styles.card}>
        <IconTile {...sectionStyles[section]} size={40} />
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
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
