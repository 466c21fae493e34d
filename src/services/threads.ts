import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';

export type Thread = Schemas['ThreadView'];
export type ThreadStatus = Thread['status'];
export type ThreadCategory = Thread['category'];
export type ThreadContent = Schemas['ThreadContent'];
export type ThreadInput = Schemas['ThreadInput'];

export const listThreads = (query: QueryOf<'/threads'>) =>
  sendRequest('get', '/threads', { query });

export const fetchThread = (id: string) => sendRequest('get', '/threads/{id}', { path: { id } });

export const createThread = (body: ThreadInput, options: RequestOptions) =>
  sendRequest('post', '/threads', { body, ...options });

/** A `body` without `imageKey` removes the thread's image. */
export const editThread = (id: string, body: ThreadContent) =>
  sendRequest('put', '/threads/{id}', { path: { id }, body });

export const setThreadStatus = (id: string, status: ThreadStatus) =>
  sendRequest('put', '/threads/{id}/status', { path: { id }, body: { status } });

export const removeThread = (id: string) =>
  sendRequest('delete', '/threads/{id}', { path: { id } });
