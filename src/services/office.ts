import { sendRequest, type QueryOf, type Schemas } from './client';

export type OfficeOverview = Schemas['OfficeOverview'];
export type OverdueThread = Schemas['OfficeOverdueThread'];
export type AuditEntry = Schemas['AuditView'];

export const fetchOfficeOverview = () => sendRequest('get', '/office/overview', {});

export const listOverdueThreads = (query: QueryOf<'/office/overdue-threads'>) =>
  sendRequest('get', '/office/overdue-threads', { query });

export const listAuditEntries = (query: QueryOf<'/audit-entries'>) =>
  sendRequest('get', '/audit-entries', { query });
