import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { ApiError, hasErrorCode, isRetryable } from '../services/apiError';
import { releaseAttachments, resetUpload, uploadAttachment, type Attachment } from './attachments';
import { sendOutboxRequest, type OutboxRequest } from './outboxRequests';
import { openUserStorage, type UserStorage } from './userStorage';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type OutboxItem = OutboxRequest & {
  /** Also the Idempotency-Key. */
  id: string;
  sequence: number;
  createdAt: string;
  attachments: Attachment[];
  /** Set when the server has refused the item. It then waits for the user and blocks nothing. */
  rejection?: { code: string; params: Record<string, string> };
};

/** The state of one user's outbox while that user is signed in. */
interface Worker {
  storage: UserStorage<OutboxItem>;
  controller: AbortController;
  isSending: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

const useOutboxStore = create<{ items: OutboxItem[] }>(() => ({ items: [] }));
let activeWorker: Worker | undefined;
let lastSequence = 0;

export const getOutboxItems = () => useOutboxStore.getState().items;
export const useOutboxItems = () => useOutboxStore((state) => state.items);

function setItems(items: OutboxItem[]) {
  useOutboxStore.setState({
    items: items.sort((first, second) => first.sequence - second.sequence),
  });
}

function getWorker() {
  if (!activeWorker) throw new Error('the outbox is not open');
  return activeWorker;
}

async function storeItem(worker: Worker, item: OutboxItem) {
  await worker.storage.write(item.id, item);
  if (worker === activeWorker)
    setItems([...getOutboxItems().filter(({ id }) => id !== item.id), item]);
  return item;
}

async function removeItem(worker: Worker, item: OutboxItem) {
  if (worker === activeWorker) setItems(getOutboxItems().filter(({ id }) => id !== item.id));
  await worker.storage.remove(item.id);
  await releaseAttachments(item.attachments);
}

/** Stores each key before the request, so that a replay after a restart has the same body. */
async function sendItem(worker: Worker, queued: OutboxItem) {
  const { signal } = worker.controller;
  let item = queued;
  const imageKeys: string[] = [];
  for (const attachment of queued.attachments) {
    if (signal.aborted) throw ApiError.createUnreachable();
    const key = await uploadAttachment(attachment);
    imageKeys.push(key);
    if (attachment.key) continue;
    const attachments = item.attachments.map((other) =>
      other === attachment ? { ...other, key } : other
    );
    item = await storeItem(worker, { ...item, attachments });
  }
  await sendOutboxRequest(item, imageKeys, { idempotencyKey: item.id, signal });
}

/** The server deletes an upload that stays unattached for a week; the local copy is then sent again. */
async function sendItemWithFreshUploads(worker: Worker, item: OutboxItem) {
  try {
    await sendItem(worker, item);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_media_key')) throw error;
    await sendItem(worker, { ...item, attachments: item.attachments.map(resetUpload) });
  }
}

/** Returns false if the item must be tried again later. */
async function processItem(worker: Worker, item: OutboxItem) {
  try {
    await sendItemWithFreshUploads(worker, item);
  } catch (error) {
    if (worker !== activeWorker || isRetryable(error)) return false;
    const { code, params } = error instanceof ApiError ? error : { code: 'unexpected', params: {} };
    const latest = getOutboxItems().find(({ id }) => id === item.id) ?? item;
    await storeItem(worker, { ...latest, rejection: { code, params } });
    return true;
  }
  await removeItem(worker, item);
  return true;
}

async function sendWaitingItems(worker: Worker) {
  while (worker === activeWorker) {
    const item = getOutboxItems().find(({ rejection }) => !rejection);
    if (!item) return true;
    if (!(await processItem(worker, item))) return false;
    worker.failureCount = 0;
  }
  return true;
}

/** Sends the waiting items in order, now. After a failure it schedules itself with backoff. */
export async function flushOutbox() {
  const worker = activeWorker;
  if (!worker || worker.isSending) return;
  clearTimeout(worker.retryTimer);
  worker.isSending = true;
  // A storage failure leaves the item queued, like a network failure.
  const isFinished = await sendWaitingItems(worker).catch(() => false);
  worker.isSending = false;
  if (isFinished || worker !== activeWorker) return;
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** worker.failureCount, MAX_RETRY_DELAY_MS);
  worker.failureCount += 1;
  worker.retryTimer = setTimeout(flushOutbox, delayMs);
}

export async function openOutbox(userId: string) {
  const storage = openUserStorage<OutboxItem>(userId, 'outbox');
  setItems([...(await storage.readAll()).values()]);
  lastSequence = getOutboxItems().at(-1)?.sequence ?? 0;
  activeWorker = { storage, controller: new AbortController(), isSending: false, failureCount: 0 };
  void flushOutbox();
}

/** Stops sending. The items stay stored until the same user signs in again. */
export function closeOutbox() {
  activeWorker?.controller.abort();
  clearTimeout(activeWorker?.retryTimer);
  activeWorker = undefined;
  setItems([]);
}

/** Resolves once the request is on disk, after which the caller may clear its draft. */
export async function enqueueRequest(request: OutboxRequest, attachments: Attachment[] = []) {
  lastSequence += 1;
  const createdAt = new Date().toISOString();
  await storeItem(getWorker(), {
    ...request,
    id: randomUUID(),
    sequence: lastSequence,
    createdAt,
    attachments,
  });
  void flushOutbox();
}

export async function retryRejectedItem(item: OutboxItem) {
  await storeItem(getWorker(), { ...item, rejection: undefined });
  void flushOutbox();
}

export function discardRejectedItem(item: OutboxItem) {
  return removeItem(getWorker(), item);
}
