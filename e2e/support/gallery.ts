import type { Schemas } from '../../src/services/client';
import type { ApiClient } from './api';
import type { Phone } from './phone';

/** Posts `count` photos of today to the demo camp, and returns the id of their batch. */
export async function postPhotos(
  uploader: ApiClient,
  count: number,
  fields: Omit<Schemas['PhotoInput'], 'imageKey'>
) {
  const photos: Schemas['PhotoInput'][] = [];
  while (photos.length < count) photos.push({ ...fields, imageKey: await uploader.uploadImage() });
  const body = { sessionId: 'camp', photos };
  return (await uploader.sendRequest<Schemas['PhotoBatchView']>('post', '/photo-batches', body)).id;
}

/** Finds the grid's tiles whose label holds `text`: a caption or a tagged child's name. */
export function findPhotoTiles(phone: Phone, text: string, role: 'button' | 'checkbox' = 'button') {
  const label = phone.t('gallery.photoLabel', { number: '\\d+', date: '.+' });
  return phone.findControl(role, new RegExp(`^${label}.*${text}`));
}

export async function openPhotoUpload(phone: Phone) {
  await phone.openSection('gallery');
  await phone.tapButton(phone.t('gallery.upload.title'));
}

/** Opens the first photo with `caption` from the gallery, and chooses `label` in its menu. */
export async function choosePhotoAction(phone: Phone, caption: string, label: string) {
  await findPhotoTiles(phone, caption).first().click();
  await phone.tapButton(phone.t('common.more'));
  await phone.tapButton(label);
}

/** Chooses one child in the open tag picker, and closes it. */
export async function pickTag(phone: Phone, childName: RegExp) {
  await phone.findControl('checkbox', childName).last().click();
  await phone.tapButton(phone.t('common.students.selectedCount', { count: 1 }));
}
