import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';

export type Update = Schemas['UpdateView'];
export type UpdateKind = Update['kind'];
export type UpdateContent = Schemas['UpdateContent'];
export type PostInput = Schemas['PostInput'];
export type Wellbeing = Schemas['Wellbeing'];
export type Ratings = Schemas['Ratings'];
export type WeeklyRatings = Schemas['WeeklyRatings'];

export const listUpdates = (query: QueryOf<'/updates'>) =>
  sendRequest('get', '/updates', { query });

export const fetchUpdate = (id: string) => sendRequest('get', '/updates/{id}', { path: { id } });

export const postUpdates = (body: PostInput, options: RequestOptions) =>
  sendRequest('post', '/updates', { body, ...options });

export const editUpdate = (id: string, body: UpdateContent) =>
  sendRequest('put', '/updates/{id}', { path: { id }, body });

export const translateUpdate = (id: string, translation: string) =>
  sendRequest('put', '/updates/{id}/translation', { path: { id }, body: { translation } });

export const removeUpdate = (id: string) =>
  sendRequest('delete', '/updates/{id}', { path: { id } });

export const fetchSkillProgress = (studentId: string) =>
  sendRequest('get', '/students/{id}/skill-progress', { path: { id: studentId } });
