import type { media as korean } from '../ko/media';
import type { Translation } from '../translation';

export const media: Translation<typeof korean> = {
  photos: 'Photos',
  addPhoto: 'Add photo',
  camera: 'Take a photo',
  library: 'Choose from library',
  photoNumber: 'Photo {{number}} of {{count}}',
  removePhoto: 'Remove photo {{number}}',
  preparing: 'Preparing photos',
  uploading: 'Uploading',
  uploadFailed: '{{count}} photos did not upload. Your draft is saved.',
  uploadFailed_one: '1 photo did not upload. Your draft is saved.',
  tooMany: 'Only {{count}} more photos fit.',
  tooMany_one: 'Only 1 more photo fits.',
  saveToDevice: 'Save to device',
  saving: 'Saving {{done}} of {{count}}',
  savedCount: 'Saved {{count}} photos',
  savedCount_one: 'Saved 1 photo',
  savedPartly: 'Saved only {{done}} of {{count}} photos. Please try again.',
  downloading: 'Downloading',
  availableOffline: 'Available offline',
  choosePdf: 'Choose a PDF file',
  previous: 'Previous photo',
  next: 'Next photo',
  errors: {
    file_too_large: 'This file is too large. The limit is {{megabytes}} MB.',
    image_too_large: 'This image has too many pixels.',
    unsupported_file_type: 'This file cannot be used. Choose a JPEG, PNG or HEIC image, or a PDF.',
    invalid_media_key: 'An attachment is missing. Please attach it again.',
    download_failed: 'The download failed. Check your connection and try again.',
  },
};
