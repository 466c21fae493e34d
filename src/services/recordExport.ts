import { sendRequest, type Schemas } from './client';

export type RecordExportSummary = Schemas['RecordExportSummary'];

export const fetchRecordExportSummary = (studentId: string) =>
  sendRequest('get', '/students/{id}/record-export/summary', { path: { id: studentId } });

export const buildRecordExportPath = (studentId: string) =>
  `/students/${encodeURIComponent(studentId)}/record-export`;
