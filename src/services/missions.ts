import { sendRequest, type RequestOptions, type Schemas } from './client';

export type Mission = Schemas['MissionView'];
export type MissionDetail = Schemas['MissionDetail'];
export type MissionContent = Schemas['MissionContent'];
export type MissionSchedule = Schemas['MissionSchedule'];
export type MissionPlan = Schemas['MissionPlan'];
export type MissionPlanWeek = Schemas['MissionPlanWeek'];
export type MissionSource = Schemas['MissionSource'];

export const fetchMissionPlan = (sessionId: string) =>
  sendRequest('get', '/sessions/{id}/missions', { path: { id: sessionId } });

export const fetchMission = (id: string) => sendRequest('get', '/missions/{id}', { path: { id } });

export const createMission = (body: Schemas['MissionInput'], options: RequestOptions) =>
  sendRequest('post', '/missions', { body, ...options });

export const editMission = (id: string, body: MissionContent) =>
  sendRequest('put', '/missions/{id}', { path: { id }, body });

export const removeMission = (id: string) =>
  sendRequest('delete', '/missions/{id}', { path: { id } });

export const copyMissions = (body: Schemas['MissionCopyInput'], options: RequestOptions) =>
  sendRequest('post', '/mission-copies', { body, ...options });
