import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { StudentPortrait } from '../../components/students/StudentPortrait';
import {
  Column,
  EmptyPlaceholder,
  GroupHeading,
  IconAction,
  MeterBar,
  Row,
  RowGroup,
  ScrollLayout,
  SummaryRow,
  Surface,
  Typography,
} from '../../components/ui';
import { selectStudent } from '../../context/account';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { DAYS_PER_WEEK, isWeekInPeriod, shiftDate } from '../../rules/allowance';
import type { AllowanceSheet } from '../../services/allowance';
import { formatWeekRange } from './allowanceTexts';
import { ClassSheetForm } from './ClassSheetForm';
import { useAllowanceSheet } from './queries';
import { WeekFigures } from './WeekFigures';

/** One week of allowance for all of the Korean teacher's children in a session. */
export function ClassSheetScreen({ route, navigation }: ScreenProps<'AllowanceSheet'>) {
  const { t } = useTranslation();
  const query = useAllowanceSheet(route.params.sessionId, route.params.weekStart);
  const sheet = query.data;
  const title = t('allowance.sheet.title');
  if (!sheet) return <ScrollLayout title={title} query={query} />;

  const hasEnded = sheet.session.phase === 'ended';
  const unrecordedRows = sheet.rows.filter((row) => !row.entry);
  const header = (
    <WeekCard sheet={sheet} onWeekChange={(weekStart) => navigation.setParams({ weekStart })} />
  );
  if (!hasEnded && unrecordedRows.length > 0) {
    return (
      <ClassSheetForm
        // The form's fields are fixed while it is mounted. Its draft carries the typed values over.
        key={[sheet.weekStart, ...unrecordedRows.map((row) => row.student.id)].join()}
        sheet={sheet}
        rows={unrecordedRows}
        query={query}
        header={header}>
        <RecordedRows sheet={sheet} />
      </ClassSheetForm>
    );
  }
  return (
    <ScrollLayout title={title} query={query}>
      {hasEnded && <ReadOnlyBanner />}
      {header}
      <RecordedRows sheet={sheet} />
      {sheet.rows.length === 0 && (
        <EmptyPlaceholder
          icon="people"
          title={t('common.students.noneTitle')}
          hint={t('common.students.noneHint')}
        />
      )}
    </ScrollLayout>
  );
}

interface WeekCardProps {
  sheet: AllowanceSheet;
  onWeekChange: (weekStart: string) => void;
}

function WeekCard({ sheet, onWeekChange }: WeekCardProps) {
  const { t } = useTranslation();
  const count = sheet.rows.length;
  const done = sheet.rows.filter((row) => row.entry).length;
  const progressText = t('allowance.sheet.progress', { done, count });

  function buildStepProps(dayCount: number) {
    const weekStart = shiftDate(sheet.weekStart, dayCount);
    return { disabled: !isWeekInPeriod(sheet, weekStart), onPress: () => onWeekChange(weekStart) };
  }

  return (
    <Surface variant="navy">
      <Row>
        <IconAction
          variant="overlay"
          icon="chevron-back"
          label={t('allowance.sheet.previousWeek')}
          {...buildStepProps(-DAYS_PER_WEEK)}
        />
        <Column fill>
          <Typography role="heading" variant="title" color="inverse" align="center">
            {t('allowance.week', { number: sheet.weekNo })}
          </Typography>
          <Typography variant="small" color="inverseMuted" align="center">
            {formatWeekRange(sheet.weekStart)}
          </Typography>
        </Column>
        <IconAction
          variant="overlay"
          icon="chevron-forward"
          label={t('allowance.sheet.nextWeek')}
          {...buildStepProps(DAYS_PER_WEEK)}
        />
      </Row>
      <MeterBar isOnDark fraction={done / Math.max(count, 1)} label={progressText} />
      <Row spread wrap style={{ rowGap: 0 }}>
        <Typography variant="small" color="inverseMuted" style={{ flexShrink: 1 }}>
          {sheet.session.name}
        </Typography>
        <Typography variant="smallLabel" color="inverse">
          {progressText}
        </Typography>
      </Row>
    </Surface>
  );
}

/** A row opens the child's ledger, where the week can be corrected. */
function RecordedRows({ sheet }: { sheet: AllowanceSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!sheet.rows.some((row) => row.entry)) return null;

  function openLedger(studentId: string) {
    selectStudent(studentId);
    navigation.navigate('Allowance');
  }

  return (
    <>
      <GroupHeading title={t('allowance.sheet.recorded')} />
      <RowGroup>
        {sheet.rows.map(
          ({ student, entry }) =>
            entry && (
              <SummaryRow
                key={student.id}
                leading={<StudentPortrait student={student} />}
                title={formatStudentName(student)}
                subtitle={formatOtherStudentName(student)}
                trailing={<WeekFigures entry={entry} />}
                onPress={() => openLedger(student.id)}
              />
            )
        )}
      </RowGroup>
    </>
  );
}
