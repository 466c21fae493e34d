import { buildGridItems, findViewedIndex } from './photoGrid';
import { canChangePhoto, canManagePhotos } from './photoPermissions';
import {
  applyTagChanges,
  computeTagChanges,
  findSharedTags,
  isPhotoRestricted,
  replaceSharedTags,
} from './photoTags';

describe('buildGridItems', () => {
  test('starts each date with a heading and a new row', () => {
    const dates = ['01-15', '01-15', '01-15', '01-15', '01-14'];

    const items = buildGridItems(dates.map((date) => ({ takenAt: `2027-${date}` })));

    expect(items.map(({ kind, photos }) => `${kind} ${photos.length}`)).toEqual([
      'heading 4',
      'row 3',
      'row 1',
      'heading 1',
      'row 1',
    ]);
  });
});

describe('findViewedIndex', () => {
  const photos = [{ id: 'new' }, { id: 'first' }, { id: 'second' }];

  test('follows the photo when a new one arrives before it', () => {
    expect(findViewedIndex(photos, 'first', 0)).toBe(1);
  });

  test('moves to the previous photo when the last one is removed', () => {
    expect(findViewedIndex(photos, 'removed', 3)).toBe(2);
  });
});

describe('tagging several photos', () => {
  const tags = { beach: ['jiwoo', 'harin'], lunch: ['jiwoo'], boat: ['jiwoo'] };

  test('an untagged photo shares no tag', () => {
    expect(findSharedTags(tags, ['beach', 'untagged'])).toEqual([]);
  });

  test('replaces the shared tags and keeps the others', () => {
    expect(replaceSharedTags(tags, ['beach', 'lunch'], ['seoyeon'])).toEqual({
      beach: ['harin', 'seoyeon'],
      lunch: ['seoyeon'],
      boat: ['jiwoo'],
    });
  });

  test('does not repeat a tag that one of the photos has', () => {
    expect(replaceSharedTags(tags, ['beach', 'lunch'], ['jiwoo', 'harin']).beach).toHaveLength(2);
  });
});

test('an edit of the tags keeps a tag that was stored after the edit began', () => {
  const changes = computeTagChanges(['jiwoo'], ['harin']);

  expect(applyTagChanges(['jiwoo', 'seoyeon'], changes)).toEqual(['seoyeon', 'harin']);
});

test.each([
  [[], false],
  [[true, true], false],
  [[true, false], true],
])('a photo with the consents %j is restricted: %s', (consents, expected) => {
  expect(isPhotoRestricted(consents.map((photoConsent) => ({ photoConsent })))).toBe(expected);
});

test.each([
  ['korean_teacher', 'camp', true],
  ['korean_teacher', 'ended', false],
  ['admin', 'ended', true],
  ['foreign_teacher', 'camp', false],
  ['parent', 'camp', false],
] as const)('%s in the phase %s manages photos: %s', (role, phase, expected) => {
  expect(canManagePhotos(role, phase)).toBe(expected);
});

test.each([
  ['uploader', '2027-01-16T09:00:00Z', true],
  ['uploader', '2027-01-16T09:00:01Z', false],
  ['colleague', '2027-01-15T10:00:00Z', false],
])('the %s may change a photo at %s: %s', (id, now, expected) => {
  const photo = { uploadedBy: 'uploader', createdAt: '2027-01-15T09:00:00Z' };
  expect(canChangePhoto({ id, role: 'korean_teacher' }, photo, new Date(now))).toBe(expected);
});
