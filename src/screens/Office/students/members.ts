import type { Student } from '../../../services/students';

/** The two kinds of account that are linked to a student. */
export const MEMBER_KINDS = ['parent', 'teacher'] as const;

export type MemberKind = (typeof MEMBER_KINDS)[number];

export function getMembers({ enrollment }: Student, kind: MemberKind) {
  return (kind === 'parent' ? enrollment?.parents : enrollment?.teachers) ?? [];
}
