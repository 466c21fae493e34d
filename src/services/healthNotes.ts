import { sendRequest, type Schemas } from './client';

export type HealthNote = Schemas['HealthNoteView'];
export type HealthNoteInput = Schemas['HealthNoteInput'];

export const fetchHealthNote = (studentId: string) =>
  sendRequest('get', '/students/{id}/health-note', { path: { id: studentId } });

export const setHealthNote = (studentId: string, body: HealthNoteInput) =>
  sendRequest('put', '/students/{id}/health-note', { path: { id: studentId }, body });
