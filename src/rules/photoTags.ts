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

/** One tagged child without consent limits a photo to the tagged children's families and staff. */
export function isPhotoRestricted(taggedStudents: { photoConsent: boolean }[]) {
  return taggedStudents.some((student) => !student.photoConsent);
}
