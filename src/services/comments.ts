import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';

export type Comment = Schemas['CommentView'];
export type CommentInput = Schemas['CommentInput'];
export type CommentTarget = Pick<CommentInput, 'targetType' | 'targetId'>;

export const listComments = (query: QueryOf<'/comments'>) =>
  sendRequest('get', '/comments', { query });

export const createComment = (body: CommentInput, options: RequestOptions) =>
  sendRequest('post', '/comments', { body, ...options });

export const editComment = (id: string, body: string) =>
  sendRequest('put', '/comments/{id}', { path: { id }, body: { body } });

export const translateComment = (id: string, translation: string) =>
  sendRequest('put', '/comments/{id}/translation', { path: { id }, body: { translation } });

export const removeComment = (id: string) =>
  sendRequest('delete', '/comments/{id}', { path: { id } });
