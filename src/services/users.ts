import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';
import { SLOW_REQUEST_TIMEOUT_MS } from './sessions';

export type AccountSummary = Schemas['AccountSummary'];
export type ListedAccount = Schemas['AccountRow'];
export type AccountDetail = Schemas['AccountDetail'];
export type AccountFilter = QueryOf<'/users'>;

export const listUsers = (query: AccountFilter) => sendRequest('get', '/users', { query });

export const fetchUser = (id: string) => sendRequest('get', '/users/{id}', { path: { id } });

export const createUser = (body: Schemas['NewAccountInput'], options: RequestOptions) =>
  sendRequest('post', '/users', { body, ...options });

export const editUser = (id: string, body: Schemas['AccountInput']) =>
  sendRequest('put', '/users/{id}', { path: { id }, body });

export const deactivateUser = (id: string) =>
  sendRequest('post', '/users/{id}/deactivate', { path: { id } });

export const reactivateUser = (id: string) =>
  sendRequest('post', '/users/{id}/reactivate', { path: { id } });

export const inviteUser = (id: string) =>
  sendRequest('post', '/users/{id}/invitation', {
    path: { id },
    timeoutMs: SLOW_REQUEST_TIMEOUT_MS,
  });
