import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import { Row, SegmentedControl } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useSelectedStudent } from '../../hooks/useStudents';
import { ChildWeeksView } from './ChildWeeksView';
import { MissionPlanView } from './MissionPlanView';

const STAFF_TABS = ['missionsTab', 'childrenTab'] as const;

/** A parent sees the selected child's weeks. Staff start from the missions of a session. */
export function HomeSchoolScreen() {
  const { t } = useTranslation();
  const isStaff = useCurrentUser().role !== 'parent';
  const { students } = useSelectedStudent();
  const [tab, setTab] = useState<(typeof STAFF_TABS)[number]>('missionsTab');
  const tabs = isStaff && students.length > 0 && (
    <SegmentedControl
      options={STAFF_TABS.map((value) => ({ value, label: t(`homeSchool.plan.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  if (isStaff && tab === 'missionsTab') return <MissionPlanView toolbar={tabs} />;

  const toolbar = (isStaff || students.length > 1) && (
    <Row spread wrap>
      {tabs}
      <ChildSwitcher />
    </Row>
  );
  return (
    <StudentGate title={t('common.sections.home_school')}>
      {(student) => <ChildWeeksView studentId={student.id} toolbar={toolbar} />}
    </StudentGate>
  );
}
