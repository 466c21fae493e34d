import { sendRequest, type Schemas } from './client';

export type QuietHours = Schemas['QuietHours'];

export const setQuietHours = (body: QuietHours) => sendRequest('put', '/me/quiet-hours', { body });

export const clearQuietHours = () => sendRequest('delete', '/me/quiet-hours', {});
