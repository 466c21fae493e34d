import type { Schemas } from '../../src/services/client';
import type { ApiClient } from './api';

const fetchOverview = (api: ApiClient, studentId: string) =>
  api.sendRequest<Schemas['HomeSchoolOverview']>('get', `/students/${studentId}/home-school`);

export const fetchPlan = (api: ApiClient, sessionId: string) =>
  api.sendRequest<Schemas['MissionPlan']>('get', `/sessions/${sessionId}/missions`);

export async function findSubmission(api: ApiClient, studentId: string, weekNo: number) {
  const submission = (await fetchOverview(api, studentId)).weeks[weekNo - 1]?.submission;
  if (!submission) throw new Error(`student ${studentId} has no submission in week ${weekNo}`);
  return submission;
}

export const buildSubmissionLink = ({ id }: { id: string }) => `anbu://submission/${id}`;
