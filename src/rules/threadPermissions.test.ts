import { getThreadPermissions } from './threadPermissions';

const thread = {
  createdBy: 'mother',
  createdAt: '2027-01-10T00:00:00Z',
  status: 'open',
  sessionEnded: false,
} as const;
const endedThread = { ...thread, sessionEnded: true };
const creator = { id: 'mother', role: 'parent' } as const;

function listGranted(...[record, user, now]: Parameters<typeof getThreadPermissions>) {
  return Object.entries(getThreadPermissions(record, user, now))
    .filter(([, isGranted]) => isGranted)
    .map(([name]) => name);
}

const withinEditWindow = new Date('2027-01-11T00:00:00Z');
const afterEditWindow = new Date('2027-01-11T00:00:01Z');

test('the creator can edit and remove a thread for 24 hours', () => {
  expect(listGranted(thread, creator, withinEditWindow)).toEqual([
    'canReply',
    'canClose',
    'canEdit',
    'canRemove',
  ]);
  expect(listGranted(thread, creator, afterEditWindow)).toEqual(['canReply', 'canClose']);
});

test('a closed thread still takes replies', () => {
  expect(listGranted({ ...thread, status: 'closed' }, creator, afterEditWindow)).toEqual([
    'canReply',
  ]);
});

test('the other parent can only reply', () => {
  expect(listGranted(thread, { id: 'father', role: 'parent' }, withinEditWindow)).toEqual([
    'canReply',
  ]);
});

test('a teacher can reply and set the status', () => {
  expect(listGranted(thread, { id: 'maria', role: 'foreign_teacher' }, withinEditWindow)).toEqual([
    'canReply',
    'canSetStatus',
  ]);
});

test('a thread of an ended session is read-only, except for an admin', () => {
  expect(listGranted(endedThread, creator, withinEditWindow)).toEqual([]);
  expect(listGranted(endedThread, { id: 'office', role: 'admin' }, afterEditWindow)).toEqual([
    'canReply',
    'canSetStatus',
    'canRemove',
  ]);
});
