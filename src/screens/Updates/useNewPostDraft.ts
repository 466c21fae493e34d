import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useDraftForm } from '../../components/forms/useDraftForm';
import { useAttachmentDraft } from '../../components/media/useAttachmentDraft';
import { readDraft, saveDraft } from '../../offline/drafts';
import type { Student } from '../../services/students';
import type { UpdateKind } from '../../services/updates';
import { EMPTY_POST, hasPostContent, postSchema, type PostValues } from './postForm';

/** Returns the stored draft if it has content, which must not reach other families unnoticed. */
function readUnfinishedPost(draftKey: string, hasImages: boolean) {
  const draft = readDraft<PostValues>(draftKey);
  return draft && (hasImages || hasPostContent(draft)) ? draft : undefined;
}

/** The New post form for `kind` and `studentIds`. An unfinished post keeps its own kind and recipients. */
export function useNewPostDraft(
  kind: UpdateKind,
  studentIds: string[],
  eligibleStudents: Student[]
) {
  // Each child has a draft of their own, so that text about one child is never readdressed to another.
  const draftKey = `post:${studentIds.length === 1 ? studentIds[0] : 'group'}`;
  const images = useAttachmentDraft(draftKey);
  const hasImages = images.attachments.length > 0 || images.isPicking;
  const filterEligibleIds = (ids: string[]) =>
    ids.filter((id) => eligibleStudents.some((student) => student.id === id));
  const requestedIds = filterEligibleIds(studentIds);
  const [unfinishedPost] = useState(() => readUnfinishedPost(draftKey, hasImages));
  const draftRecipientIds = unfinishedPost?.studentIds ?? [];
  const { form, clearDraft } = useDraftForm({
    draftKey,
    schema: postSchema,
    defaultValues: EMPTY_POST,
    overrides: {
      ...(unfinishedPost ?? { ...EMPTY_POST, kind }),
      studentIds:
        draftRecipientIds.length > 0 ? filterEligibleIds(draftRecipientIds) : requestedIds,
    },
  });
  // Photos alone are content too, so their recipients are stored as soon as there is one.
  useEffect(() => {
    if (hasImages) saveDraft(draftKey, form.getValues());
  }, [hasImages, draftKey, form]);
  const recipientIds = useWatch({ control: form.control, name: 'studentIds' });
  const hasRequestedRecipients =
    recipientIds.length === requestedIds.length &&
    requestedIds.every((id) => recipientIds.includes(id));

  return {
    form,
    images,
    clearDraft,
    recipientIds,
    requestedIds,
    didDraftReplaceRecipients:
      draftRecipientIds.length > 0 && requestedIds.length > 0 && !hasRequestedRecipients,
  };
}
