import { StudentPortrait } from '../../components/students/StudentPortrait';
import { SummaryRow, type SummaryRowProps } from '../../components/ui';
import { formatStudentName } from '../../locales/names';
import type { SubmissionSummary } from '../../services/submissions';

interface SubmissionRowProps extends Pick<SummaryRowProps, 'subtitle' | 'trailing' | 'onPress'> {
  submission: SubmissionSummary;
}

export function SubmissionRow({ submission, ...rowProps }: SubmissionRowProps) {
  const { student, studentAvatarUrl } = submission;
  return (
    <SummaryRow
      leading={<StudentPortrait student={{ ...student, avatarUrl: studentAvatarUrl }} />}
      title={formatStudentName(student)}
      {...rowProps}
    />
  );
}
