import { sendRequest } from './client';

export const setPhotoConsent = (id: string, photoConsent: boolean) =>
  sendRequest('put', '/students/{id}/photo-consent', { path: { id }, body: { photoConsent } });

export const setStudentAvatar = (id: string, avatarKey: string) =>
  sendRequest('put', '/students/{id}/avatar', { path: { id }, body: { avatarKey } });
