import { sendRequest, type RequestOptions, type Schemas } from './client';
import { fieldLimits } from './generated/limits';
import { SLOW_REQUEST_TIMEOUT_MS } from './sessions';
import type { AccountSummary } from './users';

export type LinkChange = 'add' | 'remove';

const MAX_STUDENTS_PER_REQUEST = fieldLimits.TeacherAssignmentInput.studentIds.maxItems;

export const createStudent = (body: Schemas['NewStudentInput'], options: RequestOptions) =>
  sendRequest('post', '/students', { body, ...options });

export const editStudent = (id: string, body: Schemas['StudentInput']) =>
  sendRequest('put', '/students/{id}', { path: { id }, body });

export const eraseStudent = (id: string) =>
  sendRequest('delete', '/students/{id}', { path: { id }, timeoutMs: SLOW_REQUEST_TIMEOUT_MS });

async function changeParentLinks(change: LinkChange, parentId: string, studentIds: string[]) {
  const method = change === 'add' ? 'put' : 'delete';
  for (const id of studentIds)
    await sendRequest(method, '/students/{id}/parents/{parentId}', { path: { id, parentId } });
}

async function changeTeacherLinks(change: LinkChange, teacherId: string, studentIds: string[]) {
  const route = change === 'add' ? '/office/assign-teacher' : '/office/unassign-teacher';
  for (let start = 0; start < studentIds.length; start += MAX_STUDENTS_PER_REQUEST) {
    await sendRequest('post', route, {
      body: { teacherId, studentIds: studentIds.slice(start, start + MAX_STUDENTS_PER_REQUEST) },
    });
  }
}

/** Gives or ends a parent's or a teacher's access to students. Repeating it is safe. */
export function changeLinks(change: LinkChange, account: AccountSummary, studentIds: string[]) {
  return account.role === 'parent'
    ? changeParentLinks(change, account.id, studentIds)
    : changeTeacherLinks(change, account.id, studentIds);
}
