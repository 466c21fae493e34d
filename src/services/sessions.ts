import { sendRequest, type RequestOptions, type Schemas } from './client';

export type SessionInput = Schemas['SessionInput'];
export type InvitationResult = Schemas['InvitationResult'];

const INVITATION_PAGE_SIZE = 10;
/** For a request that waits for the SMTP server, or that deletes many files. */
export const SLOW_REQUEST_TIMEOUT_MS = 120_000;

export const fetchSession = (id: string) => sendRequest('get', '/sessions/{id}', { path: { id } });

export const createSession = (body: SessionInput, options: RequestOptions) =>
  sendRequest('post', '/sessions', { body, ...options });

export const editSession = (id: string, body: SessionInput) =>
  sendRequest('put', '/sessions/{id}', { path: { id }, body });

export const eraseSession = (id: string) =>
  sendRequest('delete', '/sessions/{id}', { path: { id }, timeoutMs: SLOW_REQUEST_TIMEOUT_MS });

export const buildSessionExportRoute = (id: string) => `/sessions/${id}/export`;

/** Emails every parent of the session who was never invited, and reports the results so far after each page. */
export async function inviteSessionParents(
  id: string,
  onProgress: (results: InvitationResult[]) => void
) {
  let results: InvitationResult[] = [];
  let cursor: string | undefined;
  do {
    const page = await sendRequest('post', '/sessions/{id}/invitations', {
      path: { id },
      query: { cursor, limit: INVITATION_PAGE_SIZE },
      timeoutMs: SLOW_REQUEST_TIMEOUT_MS,
    });
    results = [...results, ...page.items];
    onProgress(results);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}
