import { sendRequest, type QueryOf, type RequestOptions, type Schemas } from './client';

export type Submission = Schemas['SubmissionDetail'];
export type SubmissionSummary = Schemas['SubmissionSummary'];
export type HomeSchoolOverview = Schemas['HomeSchoolOverview'];
export type HomeSchoolWeek = Schemas['HomeSchoolWeek'];
export type WeekStatus = HomeSchoolWeek['status'];

export const fetchHomeSchool = (studentId: string) =>
  sendRequest('get', '/students/{id}/home-school', { path: { id: studentId } });

export const fetchSubmission = (id: string) =>
  sendRequest('get', '/submissions/{id}', { path: { id } });

export const listMissionSubmissions = (
  missionId: string,
  query: QueryOf<'/missions/{id}/submissions'>
) => sendRequest('get', '/missions/{id}/submissions', { path: { id: missionId }, query });

export const listReviewQueue = (query: QueryOf<'/review-queue'>) =>
  sendRequest('get', '/review-queue', { query });

export const submitAnswer = (body: Schemas['AnswerInput'], options: RequestOptions) =>
  sendRequest('post', '/answers', { body, ...options });

export const reviewAnswer = (body: Schemas['ReviewInput'], options: RequestOptions) =>
  sendRequest('post', '/reviews', { body, ...options });
