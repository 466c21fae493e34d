import { sendRequest, type QueryOf, type Schemas } from './client';

export type Student = Schemas['StudentView'];
export type Session = Schemas['SessionView'];
export type Home = Schemas['Home'];

export const listStudents = (query: QueryOf<'/students'>) =>
  sendRequest('get', '/students', { query });

export const fetchStudent = (id: string) => sendRequest('get', '/students/{id}', { path: { id } });

export const fetchHome = (id: string) =>
  sendRequest('get', '/students/{id}/home', { path: { id } });

export const listSessions = (query: QueryOf<'/sessions'>) =>
  sendRequest('get', '/sessions', { query });
