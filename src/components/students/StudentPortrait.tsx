import { extractGivenName, formatStudentName, type StudentNames } from '../../locales/names';
import type { Tone } from '../../theme/tokens';
import { Portrait } from '../Portrait';

const PORTRAIT_TONES: Tone[] = ['brand', 'violet', 'green', 'blue', 'amber'];

interface StudentPortraitProps {
  student: StudentNames & { avatarUrl?: string };
  size?: number;
}

/** A child keeps the same tint on every screen. */
export function StudentPortrait({ student, size }: StudentPortraitProps) {
  const codeSum = [...student.name, ...student.englishName].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  );
  return (
    <Portrait
      name={extractGivenName(formatStudentName(student))}
      tone={PORTRAIT_TONES[codeSum % PORTRAIT_TONES.length] ?? 'brand'}
      avatarUrl={student.avatarUrl}
      size={size}
    />
  );
}
