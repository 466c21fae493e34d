export const buildUser = (fields) => ({
  id: 'parent',
  email: 'parent@example.com',
  role: 'parent',
  displayName: '이수진',
  locale: 'en',
  pushEnabled: {},
  ...fields,
});

export const buildSession = (fields) => ({
  id: 'camp',
  name: 'Winter camp',
  campStart: '2027-01-04',
  campEnd: '2027-01-31',
  homeSchoolEnd: '2027-05-31',
  timeZone: 'Asia/Manila',
  phase: 'camp',
  today: '2027-01-15',
  ...fields,
});

export const buildStudent = (fields) => ({
  id: 'seoyeon',
  sessionId: 'camp',
  name: '김서연',
  englishName: 'Seoyeon Kim',
  session: buildSession(),
  ...fields,
});

export const buildUpdate = (fields) => ({
  id: 'update-1',
  studentId: 'seoyeon',
  kind: 'life',
  authorId: 'teacher',
  author: { displayName: '박지은', role: 'korean_teacher' },
  student: { name: '김서연', englishName: 'Seoyeon Kim' },
  body: 'She swam today.',
  imageKeys: [],
  wellbeing: {},
  ratings: {},
  commentCount: 0,
  createdAt: '2027-01-15T04:00:00.000Z',
  ...fields,
});
