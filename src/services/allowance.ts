import { sendRequest, type QueryOf, type Schemas } from './client';

export type AllowanceLedger = Schemas['AllowanceLedger'];
export type AllowanceWeek = Schemas['AllowanceWeekView'];
export type AllowanceEdit = Schemas['AllowanceEditView'];
export type AllowanceContent = Schemas['AllowanceContent'];
export type AllowanceSheet = Schemas['AllowanceSheet'];
export type AllowanceSheetRow = Schemas['AllowanceSheetRow'];

export const fetchAllowanceLedger = (studentId: string) =>
  sendRequest('get', '/students/{id}/allowance', { path: { id: studentId } });

export const fetchAllowanceSheet = (query: QueryOf<'/allowance-sheet'>) =>
  sendRequest('get', '/allowance-sheet', { query });

export const addAllowanceWeek = (body: Schemas['AllowanceWeekInput']) =>
  sendRequest('post', '/allowance-entries', { body });

export const correctAllowanceEntry = (id: string, body: AllowanceContent) =>
  sendRequest('put', '/allowance-entries/{id}', { path: { id }, body });

export const removeAllowanceEntry = (id: string) =>
  sendRequest('delete', '/allowance-entries/{id}', { path: { id } });
