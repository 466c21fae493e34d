import { create as createAxios } from 'axios';

import type { Schemas } from '../../src/services/client';
import { createPng } from './images';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Calls the API directly, to arrange a test or to check what the server stored. */
export function createApiClient(baseURL: string, token?: string) {
  const http = createAxios({
    baseURL,
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  async function sendRequest<Result = unknown>(method: string, url: string, data?: unknown) {
    return (await http.request<Result>({ method, url, data })).data;
  }
  async function uploadFile<Result = Schemas['Media']>(url: string, name: string, content: Buffer) {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(content)]), name);
    return sendRequest<Result>('post', url, form);
  }
  async function listItems<Item>(url: string) {
    return (await sendRequest<{ items: Item[] }>('get', url)).items;
  }

  return {
    sendRequest,
    uploadFile,
    listItems,
    getStatus: async (url: string) => (await http.get(url, { validateStatus: null })).status,
    listAlerts: () => listItems<Schemas['Alert']>('/alerts?limit=200'),
    uploadImage: async () => (await uploadFile('/media', 'photo.png', createPng().buffer)).key,

    /** Posts a life update, unless `fields` says otherwise, and returns its id. */
    async postUpdate(studentId: string, body: string, fields: Partial<Schemas['PostInput']> = {}) {
      const post = { kind: 'life', body, recipients: [{ studentId }], ...fields };
      const [update] = (await sendRequest<Schemas['PostResult']>('post', '/updates', post)).updates;
      if (!update) throw new Error('POST /updates returned no update');
      return update.id;
    },
  };
}
