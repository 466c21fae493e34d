import type { SourceFile } from '../platform/adapters';
import { sendUpload, type Schemas } from './client';
import { uploadLimits } from './generated/limits';
import { assertFileSize } from './media';

export type RosterResult = Schemas['RosterResult'];
export type RosterRow = Schemas['RosterRow'];
export type RosterChange = Schemas['RosterChange'];
export type RosterError = Schemas['RosterError'];

export const WORKBOOK_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const ROSTER_TEMPLATE_ROUTE = '/office/roster-template';
export const MAX_ROSTER_BYTES = uploadLimits.importRoster['x-max-bytes'];

/** Errors in rows resolve, with `applied` false. A refusal of the whole file rejects. */
export async function uploadRoster(sessionId: string, file: SourceFile, dryRun: boolean) {
  assertFileSize(file, MAX_ROSTER_BYTES);
  return sendUpload('/sessions/{sessionId}/roster', file, {
    path: { sessionId },
    query: { dryRun },
  });
}
