import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionTiles } from '../../../components/SectionTiles';
import { StudentPortrait } from '../../../components/students/StudentPortrait';
import {
  Column,
  GroupHeading,
  IconTile,
  Row,
  RowGroup,
  Separator,
  SummaryRow,
  Surface,
  Typography,
} from '../../../components/ui';
import { useStudent } from '../../../hooks/useStudents';
import { joinDetails } from '../../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../../locales/names';
import type { ScreenProps } from '../../../navigation/stack';
import { eraseStudent } from '../../../services/enrollment';
import type { Student } from '../../../services/students';
import { sectionStyles } from '../../../theme/sections';
import { ErasureRow } from '../ErasureRow';
import { FactList } from '../FactList';
import { HistoryRow } from '../HistoryRow';
import { RecordLayout } from '../RecordLayout';
import { MemberGroup } from './MemberGroup';

export function EnrollmentScreen({ route, navigation }: ScreenProps<'OfficeStudent'>) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const query = useStudent(studentId);
  return (
    <RecordLayout
      title={t('office.students.one')}
      query={query}
      onEdit={() => navigation.navigate('OfficeStudentForm', { studentId })}
      renderRecord={(student) => <EnrollmentCards student={student} />}
    />
  );
}

function EnrollmentCards({ student }: { student: Student }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: studentId, externalId, session } = student;
  const name = formatStudentName(student);
  const otherName = formatOtherStudentName(student);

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
      <SectionTiles studentId={studentId} />
      <RowGroup>
        <SummaryRow
          leading={<IconTile {...sectionStyles.health} />}
          title={t('office.students.profile')}
          onPress={() => navigate('ChildProfile', { studentId })}
        />
        <HistoryRow recordId={studentId} />
        <ErasureRow
          kind="student"
          name={name}
          detail={joinDetails(otherName, externalId, session.name)}
          erase={() => eraseStudent(studentId)}
        />
      </RowGroup>
    </>
  );
}
