import { sendRequest, type Schemas } from './client';

export type User = Schemas['User'];
export type Role = User['role'];
export type Author = Schemas['Author'];
export type SignInResult = Schemas['SignInResult'];
export type ProfileInput = Schemas['ProfileInput'];

export const requestSignInCode = (email: string) =>
  sendRequest('post', '/auth/request-code', { body: { email } });

export const verifySignInCode = (email: string, code: string) =>
  sendRequest('post', '/auth/verify', { body: { email, code } });

export const revokeToken = (token: string) => sendRequest('post', '/auth/sign-out', { token });

export const fetchAccount = () => sendRequest('get', '/me', {});

export const editProfile = (body: ProfileInput) => sendRequest('patch', '/me', { body });

export const registerDeviceToken = (body: Schemas['DeviceTokenInput']) =>
  sendRequest('put', '/me/device-token', { body });
