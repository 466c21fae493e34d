import { sendRequest } from './client';

export const requestDeletionCode = () => sendRequest('post', '/me/deletion-code', {});

export const confirmAccountDeletion = (code: string) =>
  sendRequest('post', '/me/deletion', { body: { code } });
