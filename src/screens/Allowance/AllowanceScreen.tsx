import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import {
  ActionButton,
  EmptyPlaceholder,
  FloatingButton,
  GroupHeading,
  Row,
  RowGroup,
  ScrollLayout,
  SummaryRow,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useMarkSectionRead } from '../../hooks/useReadState';
import { useSelectedStudent } from '../../hooks/useStudents';
import { formatDate, joinDetails } from '../../locales/format';
import { canRecordAllowance, findNearestWeek, findUnrecordedWeek } from '../../rules/allowance';
import { isSessionReadOnly } from '../../rules/readOnly';
import type { AllowanceLedger, AllowanceWeek } from '../../services/allowance';
import type { Student } from '../../services/students';
import { sectionStyles } from '../../theme/sections';
import { BalanceCard } from './BalanceCard';
import { useAllowanceLedger } from './queries';
import { WeekDetailSheet } from './WeekDetailSheet';
import { WeekFigures } from './WeekFigures';
import { WeekFormSheet } from './WeekFormSheet';

export function AllowanceScreen() {
  const { t } = useTranslation();
  return (
    <StudentGate title={t('common.sections.allowance')}>
      {(student) => <StudentLedger student={student} />}
    </StudentGate>
  );
}

function StudentLedger({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const hasSeveralStudents = useSelectedStudent().students.length > 1;
  const query = useAllowanceLedger(student.id);
  const ledger = query.data;
  const { session } = student;
  const canRecord = ledger !== undefined && canRecordAllowance(role, session);
  useMarkSectionRead('allowance', ledger && { studentId: ledger.student.id });

  const toolbar = hasSeveralStudents && (
    <Row spread>
      <ChildSwitcher />
      {canRecord && (
        <ActionButton
          isCompact
          variant="secondary"
          icon="people"
          label={t('allowance.sheet.title')}
          onPress={() =>
            navigation.navigate('AllowanceSheet', {
              sessionId: session.id,
              weekStart: findNearestWeek(ledger, session.today),
            })
          }
        />
      )}
    </Row>
  );

  return (
    <ScrollLayout
      title={t('common.sections.allowance')}
      query={query}
      toolbar={toolbar}
      overlays={canRecord && <AddWeekButton key={student.id} ledger={ledger} />}>
      {isSessionReadOnly(role, session) && <ReadOnlyBanner />}
      {ledger && <BalanceCard ledger={ledger} />}
      {ledger && ledger.entries.length > 0 ? (
        <WeekList ledger={ledger} />
      ) : (
        <EmptyPlaceholder
          {...sectionStyles.allowance}
          title={t('allowance.emptyTitle')}
          hint={canRecord ? t('allowance.emptyTeacherHint') : t('allowance.emptyHint')}
        />
      )}
    </ScrollLayout>
  );
}

/** Shows nothing once every week of the camp is recorded. */
function AddWeekButton({ ledger }: { ledger: AllowanceLedger }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const weekStart = findUnrecordedWeek(ledger, ledger.entries, ledger.student.session.today);
  if (!weekStart) return null;
  return (
    <>
      <FloatingButton label={t('allowance.addWeek')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <WeekFormSheet
          ledger={ledger}
          initialWeekStart={weekStart}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function WeekList({ ledger }: { ledger: AllowanceLedger }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ entryId: string; mode: 'detail' | 'correction' }>();
  const openEntry = ledger.entries.find(({ id }) => id === sheet?.entryId);
  const closeSheet = () => setSheet(undefined);

  function renderWeek(entry: AllowanceWeek) {
    const weekName = t('allowance.week', { number: entry.weekNo });
    return (
      <SummaryRow
        key={entry.id}
        title={joinDetails(weekName, formatDate(entry.weekStart))}
        subtitle={joinDetails(entry.edits.length > 0 && t('allowance.corrected'), entry.note)}
        trailing={<WeekFigures entry={entry} />}
        onPress={() => setSheet({ entryId: entry.id, mode: 'detail' })}
      />
    );
  }

  return (
    <>
      <GroupHeading title={t('allowance.ledgerTitle')} />
      <RowGroup>{ledger.entries.map(renderWeek)}</RowGroup>
      {openEntry && sheet?.mode === 'detail' && (
        <WeekDetailSheet
          entry={openEntry}
          student={ledger.student}
          onCorrect={() => setSheet({ ...sheet, mode: 'correction' })}
          onClose={closeSheet}
        />
      )}
      {openEntry && sheet?.mode === 'correction' && (
        <WeekFormSheet
          ledger={ledger}
          entry={openEntry}
          initialWeekStart={openEntry.weekStart}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
