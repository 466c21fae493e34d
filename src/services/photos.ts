import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';

export type Photo = Schemas['PhotoView'];
export type PhotoDay = Schemas['PhotoDay'];
export type PhotoPage = Schemas['PhotoPage'];
export type PhotoInput = Schemas['PhotoInput'];

export const listPhotos = (query: QueryOf<'/photos'>) => sendRequest('get', '/photos', { query });

export const editPhoto = (id: string, body: Schemas['PhotoEditInput']) =>
  sendRequest('patch', '/photos/{id}', { path: { id }, body });

export const removePhoto = (id: string) => sendRequest('delete', '/photos/{id}', { path: { id } });

export const fetchPhotoBatch = (id: string) =>
  sendRequest('get', '/photo-batches/{id}', { path: { id } });

export const createPhotoBatch = (body: Schemas['PhotoBatchInput'], options: RequestOptions) =>
  sendRequest('post', '/photo-batches', { body, ...options });

export const addPhotosToBatch = (body: Schemas['PhotoAdditionInput'], options: RequestOptions) =>
  sendRequest('post', '/photos', { body, ...options });

export const removePhotoBatch = (id: string) =>
  sendRequest('delete', '/photo-batches/{id}', { path: { id } });

export const listStudentsWithoutPhotos = (query: QueryOf<'/students-without-photos'>) =>
  sendRequest('get', '/students-without-photos', { query });
