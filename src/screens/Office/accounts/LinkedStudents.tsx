import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentPickerSheet } from '../../../components/students/StudentPickerSheet';
import { StudentPortrait } from '../../../components/students/StudentPortrait';
import {
  ActionButton,
  GroupHeading,
  IconAction,
  RowGroup,
  SummaryRow,
} from '../../../components/ui';
import { joinDetails } from '../../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../../locales/names';
import { readCachedItems } from '../../../offline/queryCache';
import type { Student } from '../../../services/students';
import type { AccountDetail } from '../../../services/users';
import { AddLinkRow } from '../AddLinkRow';
import { useLinkChange } from '../useLinkChange';

/** A teacher collects hundreds of students over the years. */
const INITIAL_ROW_COUNT = 5;
const ROWS_PER_STEP = 20;

/** A parent's children or a teacher's students, with the controls that change them. */
export function LinkedStudents({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirmLinkChange, isPending } = useLinkChange();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const [isPicking, setIsPicking] = useState(false);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const { students } = account;
  const kind = account.role === 'parent' ? 'parent' : 'teacher';
  if (account.deactivatedAt && students.length === 0) return null;

  function confirmAddition(studentIds: string[]) {
    const first = readCachedItems<Student>(['students']).find(({ id }) => id === studentIds[0]);
    confirmLinkChange({ change: 'add', account, studentIds }, first);
  }

  function closePicker() {
    setIsPicking(false);
    setPickedIds([]);
    if (pickedIds.length > 0) confirmAddition(pickedIds);
  }

  return (
    <>
      <GroupHeading
        title={t(`office.links.${kind}.students`)}
        detail={t('office.students.count', { count: students.length })}
      />
      <RowGroup>
        {!account.deactivatedAt && (
          <AddLinkRow
            label={t(`office.links.${kind}.addStudents`)}
            isBusy={isPending}
            onPress={() => setIsPicking(true)}
          />
        )}
        {students.slice(0, shownCount).map((student) => (
          <SummaryRow
            key={student.id}
            leading={<StudentPortrait student={student} />}
            title={joinDetails(formatStudentName(student), formatOtherStudentName(student))}
            subtitle={student.sessionName}
            onPress={() => navigate('OfficeStudent', { studentId: student.id })}
            action={
              <IconAction
                variant="plain"
                icon="remove-circle-outline"
                label={t(`office.links.${kind}.removeLabel`, {
                  name: formatStudentName(student),
                })}
                onPress={() =>
                  confirmLinkChange(
                    { change: 'remove', account, studentIds: [student.id] },
                    student
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
      {students.length > shownCount && (
        <ActionButton
          variant="text"
          label={t('common.more')}
          onPress={() => setShownCount(shownCount + ROWS_PER_STEP)}
        />
      )}
      <StudentPickerSheet
        title={t(`office.links.${kind}.addStudents`)}
        isMultiple={kind === 'teacher'}
        isOpen={isPicking}
        onClose={closePicker}
        selectedIds={pickedIds}
        onChange={kind === 'teacher' ? setPickedIds : confirmAddition}
        isEligible={({ id, session }) =>
          !students.some((linked) => linked.id === id) &&
          (kind === 'parent' || session.phase !== 'ended')
        }
      />
    </>
  );
}
