/** The ids of the tagged students, by the id of a photo in a draft. */
export type PhotoTags = Record<string, string[] | undefined>;

/** Returns the students who are tagged in every one of `photoIds`. */
export function findSharedTags(tags: PhotoTags, photoIds: string[]) {
  const [first = [], ...others] = photoIds.map((photoId) => tags[photoId] ?? []);
  return first.filter((studentId) => others.every((other) => other.includes(studentId)));
}

/** Replaces the shared tags of `photoIds` with `studentIds`. A tag that only some of them have stays. */
export function replaceSharedTags(tags: PhotoTags, photoIds: string[], studentIds: string[]) {
  const sharedIds = findSharedTags(tags, photoIds);
  const nextTags = { ...tags };
  for (const photoId of photoIds) {
    const ownIds = (tags[photoId] ?? []).filter((studentId) => !sharedIds.includes(studentId));
    nextTags[photoId] = [...new Set([...ownIds, ...studentIds])];
  }
  return nextTags;
}

/** An edit of a stored photo's tags. It leaves alone any tag that a colleague sets meanwhile. */
export interface TagChanges {
  addedIds: string[];
  removedIds: string[];
}

export function computeTagChanges(storedIds: string[], studentIds: string[]): TagChanges {
  return {
    addedIds: studentIds.filter((id) => !storedIds.includes(id)),
    removedIds: storedIds.filter((id) => !studentIds.includes(id)),
  };
}

export function applyTagChanges(storedIds: string[], { addedIds, removedIds }: TagChanges) {
  return [...new Set([...storedIds, ...addedIds])].filter((id) => !removedIds.includes(id));
}

/** One tagged child without consent limits a photo to the tagged children's families and staff. */
export function isPhotoRestricted(taggedStudents: { photoConsent: boolean }[]) {
  return taggedStudents.some((student) => !student.photoConsent);
}
