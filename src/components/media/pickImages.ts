import { i18n } from '../../locales';
import { importAttachment, type Attachment } from '../../offline/attachments';
import { getAdapters, type ImageSourceName, type PickedImage } from '../../platform/adapters';
import { ApiError } from '../../services/apiError';
import { assertFileSize, MAX_IMAGE_BYTES } from '../../services/media';
import { showErrorMessage, showFailure } from '../feedback';
import type { MenuOption } from '../ui';

const MAX_IMAGE_EDGE = 2048;

export interface PickImagesRequest {
  userId: string;
  maxCount: number;
  /** Called for each image as soon as it is ready, so that a long selection appears one by one. */
  onPicked: (attachment: Attachment) => void;
  /** Called when the picker opens. `pick` resolves after the last call of `onPicked`. */
  onStarted?: (pick: Promise<void>) => void;
}

async function prepareImage(userId: string, image: PickedImage) {
  assertFileSize(image, MAX_IMAGE_BYTES);
  const uri = await getAdapters()
    .picker.convertToJpeg(image, MAX_IMAGE_EDGE)
    .catch(() => Promise.reject(new ApiError(415, 'unsupported_file_type')));
  return importAttachment(userId, {
    uri,
    name: image.name.replace(/(\.\w+)?$/, '.jpg'),
    mime: 'image/jpeg',
  });
}

/** Picks images and turns each into a 2048 px JPEG attachment. A refused image does not stop the rest. */
async function pickImages(
  source: ImageSourceName,
  { userId, maxCount, onPicked }: PickImagesRequest
) {
  const images = (await getAdapters().picker.pickImages(source, maxCount).catch(showFailure)) ?? [];
  if (images.length > maxCount) showErrorMessage(i18n.t('media.tooMany', { count: maxCount }));
  for (const image of images.slice(0, maxCount)) {
    await prepareImage(userId, image).then(onPicked, showFailure);
  }
}

/** The camera and library entries of a menu. */
export function buildImageSourceOptions(request: PickImagesRequest): MenuOption[] {
  function startPick(source: ImageSourceName) {
    const pick = pickImages(source, request);
    request.onStarted?.(pick);
    return pick;
  }
  return [
    { label: i18n.t('media.camera'), icon: 'camera', onSelect: () => startPick('camera') },
    { label: i18n.t('media.library'), icon: 'images', onSelect: () => startPick('library') },
  ];
}
