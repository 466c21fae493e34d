import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { AttachmentDraft } from '../../components/media/useAttachmentDraft';
import { resetUpload, uploadAttachment, type Attachment } from '../../offline/attachments';
import { removeDraft, saveDraft, useDraftValue } from '../../offline/drafts';
import { hasErrorCode, isRetryable } from '../../services/apiError';
import { addPhotosToBatch, createPhotoBatch, type PhotoInput } from '../../services/photos';
import type { UploadValues } from './photoForms';

/** A request that is stored until the server answers it, so that a retry repeats it exactly. */
interface BatchRequest {
  idempotencyKey: string;
  /** Set when the photos join a published batch. */
  batchId?: string;
  photos: PhotoInput[];
  attachmentIds: string[];
}

/** The photos of a published batch whose upload failed. */
interface BatchRemainder {
  batchId: string;
  attachmentIds: string[];
}

/** By draft key. Publishing continues after the screen closes, and must not start twice. */
const usePublishingStore = create<Record<string, boolean>>(() => ({}));

/** Waits for the uploads, and returns a request for those that succeeded. Throws if none did. */
async function buildRequest(
  attachments: Attachment[],
  { caption, takenAt, tags }: UploadValues,
  batchId: string | undefined
): Promise<BatchRequest> {
  const uploads = await Promise.allSettled(
    attachments.map(async (attachment) => ({
      id: attachment.id,
      imageKey: await uploadAttachment(attachment),
    }))
  );
  const uploaded = uploads.flatMap((upload) =>
    upload.status === 'fulfilled' ? [upload.value] : []
  );
  if (uploaded.length === 0) throw uploads.find((upload) => upload.status === 'rejected')?.reason;
  return {
    idempotencyKey: randomUUID(),
    batchId,
    photos: uploaded.map(({ id, imageKey }) => ({
      imageKey,
      caption,
      takenAt,
      studentIds: tags[id],
    })),
    attachmentIds: uploaded.map(({ id }) => id),
  };
}

function sendBatchRequest(sessionId: string, { batchId, photos, idempotencyKey }: BatchRequest) {
  return batchId
    ? addPhotosToBatch({ batchId, photos }, { idempotencyKey })
    : createPhotoBatch({ sessionId, photos }, { idempotencyKey });
}

/** Publishes a draft's photos as one batch. Those that fail to upload stay, and join it later. */
export function useBatchPublisher(draftKey: string, sessionId: string, images: AttachmentDraft) {
  const { attachments } = images;
  const requestKey = `${draftKey}:request`;
  const remainderKey = `${draftKey}:remainder`;
  const unconfirmedRequest = useDraftValue<BatchRequest>(requestKey);
  const remainder = useDraftValue<BatchRemainder>(remainderKey);
  const isPublishing = usePublishingStore((states) => states[draftKey] ?? false);
  const hasRemainder = attachments.some(({ id }) => remainder?.attachmentIds.includes(id));

  /** The server deletes unused uploads after some days. The local copies are still there. */
  function restartUploads() {
    for (const attachment of attachments) {
      // Without `local`, this removes the entry and keeps the file.
      images.removeAttachment({ id: attachment.id });
      images.addAttachment(resetUpload(attachment));
    }
  }

  function handleRefusal(error: unknown) {
    removeDraft(requestKey);
    if (hasErrorCode(error, 'invalid_media_key')) restartUploads();
    // The batch was removed, so the next attempt starts a new one.
    if (hasErrorCode(error, 'not_found')) removeDraft(remainderKey);
  }

  async function sendDraft(values: UploadValues) {
    const request =
      unconfirmedRequest ??
      (await buildRequest(attachments, values, hasRemainder ? remainder?.batchId : undefined));
    saveDraft(requestKey, request);
    const batch = await sendBatchRequest(sessionId, request).catch((error: unknown) => {
      if (!isRetryable(error)) handleRefusal(error);
      throw error;
    });
    const isPublished = ({ id }: Attachment) => request.attachmentIds.includes(id);
    const attachmentIds = attachments.filter((other) => !isPublished(other)).map(({ id }) => id);
    saveDraft(remainderKey, { batchId: batch.id, attachmentIds } satisfies BatchRemainder);
    attachments.filter(isPublished).forEach(images.removeAttachment);
    removeDraft(requestKey);
    return { publishedCount: request.photos.length, remainingCount: attachmentIds.length };
  }

  return {
    isPublishing,
    /** The last request may have reached the server, so the draft must not change before a retry. */
    isUnconfirmed: unconfirmedRequest !== undefined && !isPublishing,
    hasRemainder,

    publishPhotos(values: UploadValues) {
      usePublishingStore.setState({ [draftKey]: true });
      return sendDraft(values).finally(() => usePublishingStore.setState({ [draftKey]: false }));
    },

    clearBatch() {
      removeDraft(requestKey);
      removeDraft(remainderKey);
    },
  };
}
