import { sendRequest, type RequestOptions, type Schemas } from './client';

export type ThreadInput = Schemas['ThreadInput'];

export const createThread = (body: ThreadInput, options: RequestOptions) =>
  sendRequest('post', '/threads', { body, ...options });
