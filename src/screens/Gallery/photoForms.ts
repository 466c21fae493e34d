import * as yup from 'yup';

import { buildTextSchema } from '../../components/forms/schemas';
import { i18n } from '../../locales';
import { applyTagChanges, type PhotoTags, type TagChanges } from '../../rules/photoTags';
import { fieldLimits } from '../../services/generated/limits';

export const CAPTION_LIMITS = fieldLimits.PhotoInput.caption;
export const MAX_BATCH_SIZE = fieldLimits.PhotoBatchInput.photos.maxItems;
const MAX_TAG_COUNT = fieldLimits.PhotoInput.studentIds.maxItems;

const describeTagLimit = () => i18n.t('gallery.tags.tooMany', { count: MAX_TAG_COUNT });

export interface PhotoEditValues {
  caption: string;
  tagChanges: TagChanges;
}

export function buildPhotoEditSchema(storedIds: string[]): yup.ObjectSchema<PhotoEditValues> {
  return yup.object({
    caption: buildTextSchema(CAPTION_LIMITS),
    tagChanges: yup
      .mixed<TagChanges>()
      .required()
      .test(
        'maxItems',
        describeTagLimit,
        (changes) => applyTagChanges(storedIds, changes).length <= MAX_TAG_COUNT
      ),
  });
}

export interface UploadValues {
  caption: string;
  takenAt: string;
  /** By attachment id. */
  tags: PhotoTags;
}

export const uploadSchema: yup.ObjectSchema<UploadValues> = yup.object({
  caption: buildTextSchema(CAPTION_LIMITS),
  takenAt: yup.string().required(),
  tags: yup
    .mixed<PhotoTags>()
    .required()
    .test('maxItems', describeTagLimit, (tags) =>
      Object.values(tags).every((studentIds = []) => studentIds.length <= MAX_TAG_COUNT)
    ),
});
