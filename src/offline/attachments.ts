import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getAdapters, type SourceFile } from '../platform/adapters';
import { ApiError } from '../services/apiError';
import { uploadMedia } from '../services/media';

const MAX_CONCURRENT_UPLOADS = 2;

/** A file in a draft or in the outbox. It has a `local` copy, a server `key`, or both. */
export interface Attachment {
  id: string;
  local?: { path: string; name: string; mime: string; byteCount: number };
  key?: string;
}

export type UploadState =
  { status: 'uploading'; fraction: number } | { status: 'failed'; error: unknown };

const useUploadStore = create<Record<string, UploadState | undefined>>(() => ({}));
const uploadsById = new Map<string, Promise<string>>();
/** The last upload of each serial queue. With few at a time, some finish even on a slow link. */
let queueTails: Promise<unknown>[] = [];
let controller = new AbortController();

export const buildUnsentDirectory = (userId: string) => `unsent/${userId}`;

/** Copies a picked file out of the cache directory, which the operating system may empty. */
export async function importAttachment(
  userId: string,
  file: Omit<SourceFile, 'byteCount'>
): Promise<Attachment> {
  const id = randomUUID();
  const path = `${buildUnsentDirectory(userId)}/${id}`;
  const byteCount = await getAdapters().files.importFile(file.uri, path);
  return { id, local: { path, name: file.name, mime: file.mime, byteCount } };
}

/** Wraps media that a record already holds, for a form that edits the record. */
export function createStoredAttachment(key: string): Attachment {
  return { id: key, key };
}

async function runUpload({ id, local }: Attachment, signal: AbortSignal) {
  try {
    // A missing file would look like a network failure, and be retried without end.
    if (!local || !getAdapters().files.exists(local.path))
      throw new ApiError(422, 'invalid_media_key');
    const file = { ...local, uri: getAdapters().files.getUri(local.path) };
    const onProgress = (fraction: number) =>
      useUploadStore.setState({ [id]: { status: 'uploading', fraction } });
    const { key } = await uploadMedia(file, { signal, onProgress });
    useUploadStore.setState({ [id]: undefined });
    return key;
  } catch (error) {
    uploadsById.delete(id);
    useUploadStore.setState({ [id]: signal.aborted ? undefined : { status: 'failed', error } });
    throw error;
  }
}

/** Returns the attachment's key. Callers share one upload, and a call after a failure retries. */
export function uploadAttachment(attachment: Attachment): Promise<string> {
  if (attachment.key) return Promise.resolve(attachment.key);
  const existing = uploadsById.get(attachment.id);
  if (existing) return existing;

  useUploadStore.setState({ [attachment.id]: { status: 'uploading', fraction: 0 } });
  const { signal } = controller;
  const previousUpload =
    queueTails.length < MAX_CONCURRENT_UPLOADS ? undefined : queueTails.shift();
  const upload = Promise.resolve(previousUpload).then(() => runUpload(attachment, signal));
  queueTails.push(upload.catch(() => undefined));
  uploadsById.set(attachment.id, upload);
  return upload;
}

/** Drops the key of an upload that the server has deleted, so that the local copy is sent again. */
export function resetUpload(attachment: Attachment): Attachment {
  uploadsById.delete(attachment.id);
  return attachment.local ? { id: attachment.id, local: attachment.local } : attachment;
}

/** Deletes the local copies of attachments that were sent or removed. */
export async function releaseAttachments(attachments: Attachment[]) {
  for (const { id, local } of attachments) {
    uploadsById.delete(id);
    if (local) await getAdapters().files.remove(local.path);
  }
}

/** Stops every upload, so that none continues under the next user's token. */
export function cancelAllUploads() {
  controller.abort();
  controller = new AbortController();
  uploadsById.clear();
  queueTails = [];
  useUploadStore.setState({}, true);
}

/** Returns undefined while the attachment is neither uploading nor failed. */
export function useUploadState(attachmentId: string) {
  return useUploadStore((states) => states[attachmentId]);
}

/** Returns the error of each attachment whose last upload failed. */
export function useUploadErrors(attachments: Attachment[]) {
  return useUploadStore(
    useShallow((states) =>
      attachments
        .map(({ id }) => states[id])
        .flatMap((state) => (state?.status === 'failed' ? [state.error] : []))
    )
  );
}
