import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';

export type StudentDocument = Schemas['DocumentView'];
export type DocumentType = StudentDocument['type'];

export const listDocuments = (query: QueryOf<'/documents'>) =>
  sendRequest('get', '/documents', { query });

export const fetchDocument = (id: string) =>
  sendRequest('get', '/documents/{id}', { path: { id } });

export const createDocument = (body: Schemas['DocumentInput'], options: RequestOptions) =>
  sendRequest('post', '/documents', { body, ...options });

export const removeDocument = (id: string) =>
  sendRequest('delete', '/documents/{id}', { path: { id } });
