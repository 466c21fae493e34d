import { sendRequest, type QueryOf, type Schemas } from './client';

export type Alert = Schemas['Alert'];
export type Section = Alert['section'];
export type TargetType = Schemas['Target']['targetType'];

export interface Target {
  targetType: TargetType;
  targetId: string;
}

export type OpenedTarget = Pick<Schemas['OpeningInput'], 'targetType' | 'targetId'>;

export const listAlerts = (query: QueryOf<'/alerts'>) => sendRequest('get', '/alerts', { query });

export const fetchAlert = (id: string) => sendRequest('get', '/alerts/{id}', { path: { id } });

export const countUnreadAlerts = () => sendRequest('get', '/alerts/unread', {});

export const markAlertsRead = (body: Schemas['MarkReadInput']) =>
  sendRequest('post', '/alerts/read', { body });

export const recordOpening = (body: Schemas['OpeningInput']) =>
  sendRequest('post', '/openings', { body });
