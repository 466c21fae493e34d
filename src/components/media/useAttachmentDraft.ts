import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';

import {
  releaseAttachments,
  resetUpload,
  uploadAttachment,
  type Attachment,
} from '../../offline/attachments';
import { readDraft, removeDraft, saveDraft, useDraftValue } from '../../offline/drafts';
import { hasErrorCode } from '../../services/apiError';

export type AttachmentDraft = ReturnType<typeof useAttachmentDraft>;

/** The running pick of each draft, by storage key. It continues after its form has closed. */
const usePickStore = create<Record<string, Promise<void> | undefined>>(() => ({}));

/**
 * The files of a form. They survive a restart under `draftKey`, and each starts to upload when it
 * is added. `initial` holds the stored attachments of a record that the form edits.
 */
export function useAttachmentDraft(draftKey: string, initial: Attachment[] = []) {
  const storageKey = `${draftKey}:attachments`;
  const [initialAttachments] = useState(initial);
  const attachments = useDraftValue<Attachment[]>(storageKey) ?? initialAttachments;
  const readAttachments = () => readDraft<Attachment[]>(storageKey) ?? initialAttachments;
  const isPicking = usePickStore((picks) => picks[storageKey] !== undefined);
  const getRunningPick = () => usePickStore.getState()[storageKey];

  async function uploadAndStoreKey(attachment: Attachment) {
    const key = await uploadAttachment(attachment);
    // The draft may have been sent or cleared during the upload.
    const current = readDraft<Attachment[]>(storageKey);
    if (current)
      saveDraft(
        storageKey,
        current.map((other) => (other.id === attachment.id ? { ...other, key } : other))
      );
    return key;
  }

  /** A failure is shown on the attachment's tile. */
  function startUpload(attachment: Attachment) {
    uploadAndStoreKey(attachment).catch(() => undefined);
  }

  // Uploads that a restart or a failure interrupted continue when the form opens.
  const resumeUploads = useEffectEvent(() =>
    readAttachments()
      .filter(({ key }) => !key)
      .forEach(startUpload)
  );
  useEffect(() => resumeUploads(), []);

  function deleteAttachments() {
    void releaseAttachments(readAttachments());
    removeDraft(storageKey);
  }

  /** Deletes the draft and its local files, including those that a running pick has yet to add. */
  function discardAll() {
    deleteAttachments();
    void getRunningPick()?.then(deleteAttachments);
  }

  return {
    attachments,
    isPicking,
    startUpload,
    discardAll,

    /** Makes a send wait for `pick`, so that none of its images is left for the next draft. */
    trackPick(pick: Promise<void>) {
      usePickStore.setState({
        [storageKey]: pick.finally(() => usePickStore.setState({ [storageKey]: undefined })),
      });
    },

    addAttachment(attachment: Attachment) {
      saveDraft(storageKey, [...readAttachments(), attachment]);
      startUpload(attachment);
    },

    removeAttachment(attachment: Attachment) {
      saveDraft(
        storageKey,
        readAttachments().filter(({ id }) => id !== attachment.id)
      );
      void releaseAttachments([attachment]);
    },

    /** Passes the files to the outbox through `enqueue`, which then owns them. */
    async moveToOutbox(enqueue: (attachments: Attachment[]) => Promise<void>) {
      await getRunningPick();
      await enqueue(readAttachments());
      removeDraft(storageKey);
    },

    /** Finishes the uploads and calls `send` with their keys. The draft is kept unless that succeeds. */
    async sendWithKeys<Result>(send: (keys: string[]) => Promise<Result>) {
      await getRunningPick();
      const uploadAndSend = async () =>
        send(await Promise.all(readAttachments().map(uploadAndStoreKey)));
      const result = await uploadAndSend().catch((error: unknown) => {
        if (!hasErrorCode(error, 'invalid_media_key')) throw error;
        saveDraft(storageKey, readAttachments().map(resetUpload));
        return uploadAndSend();
      });
      discardAll();
      return result;
    },
  };
}
