import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { fetchMission, fetchMissionPlan } from '../../services/missions';
import {
  fetchHomeSchool,
  fetchSubmission,
  listMissionSubmissions,
  listReviewQueue,
} from '../../services/submissions';

/** A mission carries counts of its submissions, and a submission carries its mission and child. */
const refreshOn = ['mission', 'submission', 'student', 'session'] as const;

export function useHomeSchool(studentId: string) {
  return useApiQuery({
    queryKey: ['home-school', studentId],
    fetchData: () => fetchHomeSchool(studentId),
    refreshOn,
  });
}

export function useSubmission(submissionId: string) {
  return useApiQuery({
    queryKey: ['submission', submissionId],
    fetchData: () => fetchSubmission(submissionId),
    refreshOn,
  });
}

export function useReviewQueue({ enabled = true } = {}) {
  const { query, items } = usePagedQuery({
    queryKey: ['review-queue'],
    fetchPage: (cursor) => listReviewQueue({ cursor }),
    refreshOn,
    enabled,
  });
  return { query, items, waitingCount: query.data?.pages[0]?.waitingCount };
}

export function useMissionPlan(sessionId: string) {
  return useApiQuery({
    queryKey: ['mission-plan', sessionId],
    fetchData: () => fetchMissionPlan(sessionId),
    refreshOn,
  });
}

export function useMission(missionId: string | undefined) {
  return useApiQuery({
    queryKey: ['mission', missionId],
    fetchData: () => fetchMission(missionId ?? ''),
    refreshOn,
    enabled: missionId !== undefined,
  });
}

export function useMissionSubmissions(missionId: string) {
  return usePagedQuery({
    queryKey: ['mission-submissions', missionId],
    fetchPage: (cursor) => listMissionSubmissions(missionId, { cursor }),
    refreshOn,
  });
}
