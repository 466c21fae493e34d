import { useApiQuery } from '../../hooks/useApiQuery';
import { fetchAllowanceLedger, fetchAllowanceSheet } from '../../services/allowance';

const REFRESH_TOPICS = ['allowance', 'student', 'session'] as const;

export function useAllowanceLedger(studentId: string) {
  return useApiQuery({
    queryKey: ['allowance', studentId],
    fetchData: () => fetchAllowanceLedger(studentId),
    refreshOn: REFRESH_TOPICS,
  });
}

export function useAllowanceSheet(sessionId: string, weekStart: string) {
  return useApiQuery({
    queryKey: ['allowance-sheet', sessionId, weekStart],
    fetchData: () => fetchAllowanceSheet({ sessionId, weekStart }),
    refreshOn: REFRESH_TOPICS,
  });
}
