import { showConfirmation } from '../components/ui';
import { selectStudent, useAccountStore } from '../context/account';
import { i18n } from '../locales';
import { readCachedItems } from '../offline/queryCache';
import type { Alert, Section } from '../services/alerts';
import type { Student } from '../services/students';
import { rootNavigation, type StackParams } from './stack';

export type HomeSection = Exclude<Section, 'health'> | 'map';

type AlertTarget = Pick<Alert, 'targetType' | 'targetId' | 'studentId' | 'sessionId'>;

const { navigate } = rootNavigation;

function openTab(params: NonNullable<StackParams['Tabs']>) {
  navigate('Tabs', params, { pop: true });
}

const SECTION_OPENERS: Record<HomeSection, () => void> = {
  academic: () => openTab({ screen: 'Updates', params: { kind: 'academic' } }),
  life: () => openTab({ screen: 'Updates', params: { kind: 'life' } }),
  questions: () => openTab({ screen: 'Questions' }),
  allowance: () => navigate('Allowance'),
  home_school: () => navigate('HomeSchool'),
  gallery: () => navigate('Gallery'),
  lessons: () => navigate('LessonList'),
  notices: () => navigate('NoticeList'),
  documents: () => navigate('DocumentList'),
  map: () => navigate('CampMap'),
};

/** The one table from a record to its screen, for alert rows, notification taps and links. */
const TARGET_OPENERS: Record<Alert['targetType'], (id: string) => void> = {
  update: (updateId) => navigate('UpdateDetail', { updateId }),
  thread: (threadId) => navigate('ThreadDetail', { threadId }),
  notice: (noticeId) => navigate('NoticeDetail', { noticeId }),
  photo_batch: (batchId) => navigate('Gallery', { batchId }),
  document: (documentId) => navigate('DocumentList', { documentId }),
  submission: (submissionId) => navigate('SubmissionDetail', { submissionId }),
  lesson: (lessonId) => navigate('LessonList', { lessonId }),
  student: (studentId) => navigate('ChildProfile', { studentId }),
  allowance: SECTION_OPENERS.allowance,
  mission: SECTION_OPENERS.home_school,
};

/** These screens show the selected child. The others load their record by id. */
const CHILD_SCOPED_TYPES: Alert['targetType'][] = [
  'allowance',
  'document',
  'lesson',
  'mission',
  'photo_batch',
];

export function openSection(section: HomeSection) {
  SECTION_OPENERS[section]();
}

function findStudentId(
  { studentId, sessionId }: AlertTarget,
  selectedStudentId: string | undefined
) {
  if (studentId) return studentId;
  const candidates = readCachedItems<Student>(['students']).filter(
    (student) => student.sessionId === sessionId
  );
  return (candidates.find(({ id }) => id === selectedStudentId) ?? candidates[0])?.id;
}

/** Selects the child that the record is about, then opens the record. */
function navigateToTarget(target: AlertTarget) {
  const account = useAccountStore.getState().account;
  const studentId = findStudentId(target, account?.selectedStudentId);
  // A teacher who views all children keeps that view, unless the screen needs one child.
  const needsSelection =
    account?.user.role === 'parent' ||
    account?.selectedStudentId !== undefined ||
    CHILD_SCOPED_TYPES.includes(target.targetType);
  if (studentId && needsSelection) selectStudent(studentId);
  TARGET_OPENERS[target.targetType](target.targetId);
}

/** Opens a record. During a lesson it asks first, because any other screen ends the call. */
export function openTarget(target: AlertTarget) {
  if (rootNavigation.getCurrentRoute()?.name !== 'LessonCall') return navigateToTarget(target);
  showConfirmation({
    title: i18n.t('lessons.call.leaveTitle'),
    message: i18n.t('lessons.call.leaveHint'),
    confirmLabel: i18n.t('lessons.call.leaveConfirm'),
    isDestructive: true,
    onConfirm: () => navigateToTarget(target),
  });
}

/** Opens `anbu://<targetType>/<id>`, and ignores any other link. */
export function openLink(url: string) {
  const [, targetType = '', targetId = ''] = url.match(/^anbu:\/\/(\w+)\/([\w-]+)$/) ?? [];
  if (Object.hasOwn(TARGET_OPENERS, targetType))
    openTarget({ targetType: targetType as Alert['targetType'], targetId });
}
