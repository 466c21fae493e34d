import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTiles } from '../../../components/SectionTiles';
import { StudentPortrait } from '../../../components/students/StudentPortrait';
import {
  Column,
  GroupHeading,
  IconAction,
  IconTile,
  Row,
  RowGroup,
  ScrollLayout,
  Separator,
  SummaryRow,
  Surface,
  Typography,
} from '../../../components/ui';
import { selectStudent } from '../../../context/account';
import { useStudent } from '../../../hooks/useStudents';
import { joinDetails } from '../../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../../locales/names';
import type { ScreenProps } from '../../../navigation/stack';
import { eraseStudent } from '../../../services/enrollment';
import type { Student } from '../../../services/students';
import { sectionStyles } from '../../../theme/sections';
import { ErasureSheet } from '../ErasureSheet';
import { FactList } from '../FactList';
import { HistoryRow } from '../HistoryRow';
import { MemberGroup } from './MemberGroup';

export function EnrollmentScreen({ route, navigation }: ScreenProps<'OfficeStudent'>) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const query = useStudent(studentId);
  return (
    <ScrollLayout
      title={t('office.students.one')}
      query={query}
      trailing={
        query.data && (
          <IconAction
            icon="pencil"
            label={t('common.edit')}
            onPress={() => navigation.navigate('OfficeStudentForm', { studentId })}
          />
        )
      }>
      {query.data && <EnrollmentCards student={query.data} />}
    </ScrollLayout>
  );
}

function EnrollmentCards({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isErasing, setIsErasing] = useState(false);
  const { id: studentId, externalId, session } = student;
  const name = formatStudentName(student);
  const otherName = formatOtherStudentName(student);
  // The section tiles open the selected child's records.
  useFocusEffect(useCallback(() => selectStudent(studentId), [studentId]));

  return (
    <>
      <Surface>
        <Row gap="lg">
          <StudentPortrait student={student} size={68} />
          <Column fill gap="xxs">
            <Typography role="heading" variant="heading" color="navy">
              {name}
            </Typography>
            {otherName !== '' && <Typography color="muted">{otherName}</Typography>}
          </Column>
        </Row>
        <Separator />
        <FactList
          facts={[
            [t('office.sessions.one'), session.name],
            [t('office.students.externalId'), externalId],
            [t('office.students.grade'), student.grade],
            [t('office.students.photoConsent'), t(`office.consent.${student.photoConsent}`)],
          ]}
        />
      </Surface>
      <MemberGroup student={student} kind="parent" />
      <MemberGroup student={student} kind="teacher" />
      <GroupHeading title={t('office.students.records')} />
      <SectionTiles />
      <RowGroup>
        <SummaryRow
          leading={<IconTile {...sectionStyles.health} />}
          title={t('office.students.profile')}
          onPress={() => navigate('ChildProfile', { studentId })}
        />
        <HistoryRow recordId={studentId} />
        <SummaryRow
          isDestructive
          leading={<IconTile icon="trash" tone="red" />}
          title={t('office.erasure.student.title')}
          subtitle={t('office.erasure.hint')}
          onPress={() => setIsErasing(true)}
        />
      </RowGroup>
      {isErasing && (
        <ErasureSheet
          kind="student"
          name={name}
          detail={joinDetails(otherName, externalId, session.name)}
          erase={() => eraseStudent(studentId)}
          onClose={() => setIsErasing(false)}
        />
      )}
    </>
  );
}
