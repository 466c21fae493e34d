import type { Schemas } from '../../src/services/client';
import type { ApiClient } from './api';
import type { Phone } from './phone';
import { expect } from './test';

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

/** Opens, from Home, the missions of the demo session that is at camp. It has one mission. */
export async function openCampMissions(phone: Phone) {
  const { t } = phone;
  await phone.openSection('home_school');
  await phone.tapButton(new RegExp(`^${t('homeSchool.plan.chooseSession')}`));
  await phone.findControl('radio', new RegExp(t('common.phases.camp'))).click();
  await expect(phone.findText(t('homeSchool.plan.missionCount', { count: 1 }))).toBeVisible();
}
