import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';

export type Notice = Schemas['NoticeView'];

export const listNotices = (query: QueryOf<'/notices'>) =>
  sendRequest('get', '/notices', { query });

export const fetchNotice = (id: string) => sendRequest('get', '/notices/{id}', { path: { id } });

export const createNotice = (body: Schemas['NoticeInput'], options: RequestOptions) =>
  sendRequest('post', '/notices', { body, ...options });

export const editNotice = (id: string, body: Schemas['NoticeContent']) =>
  sendRequest('put', '/notices/{id}', { path: { id }, body });

export const pinNotice = (id: string, pinned: boolean) =>
  sendRequest('put', '/notices/{id}/pin', { path: { id }, body: { pinned } });

export const removeNotice = (id: string) =>
  sendRequest('delete', '/notices/{id}', { path: { id } });
