import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../components/feedback';
import {
  ActionButton,
  Column,
  IconAction,
  Separator,
  showConfirmation,
  showMenu,
  Typography,
  type MenuOption,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDayAndTime, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { ScreenProps } from '../../navigation/stack';
import { isJoinWindowOpen } from '../../rules/joinWindow';
import { cancelLesson, removeLesson, type Lesson } from '../../services/lessons';
import { spacing } from '../../theme/tokens';
import { describeJoinWindow } from './lessonTexts';

interface ActionProps {
  lesson: Lesson;
  isOnNavy?: boolean;
}

const describeLesson = (lesson: Lesson) =>
  joinDetails(formatStudentName(lesson.student), formatDayAndTime(lesson.startAt));

/** Enables itself for the join window, by the server's time. */
export function JoinButton({ lesson, isOnNavy }: ActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow(1000);
  const isOpen = isJoinWindowOpen(lesson, now);
  const closedVariant = isOnNavy ? 'light' : 'secondary';
  return (
    <Column gap="sm">
      <ActionButton
        icon="videocam"
        isCompact={!isOnNavy}
        variant={isOpen ? 'primary' : closedVariant}
        label={t('lessons.join')}
        accessibilityLabel={`${t('lessons.join')}: ${describeLesson(lesson)}`}
        disabled={!isOpen}
        onPress={() => navigation.navigate('LessonCall', { lessonId: lesson.id })}
      />
      <Typography variant="small" color={isOnNavy ? 'inverseMuted' : 'muted'} align="center">
        {describeJoinWindow(lesson, now)}
      </Typography>
    </Column>
  );
}

/** Shows nothing when there is no recording and the user cannot add one. */
export function RecordingButton({ lesson, isOnNavy }: ActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!lesson.recordingKey && !lesson.canAttachRecording) return null;
  const label = lesson.recordingKey ? t('lessons.recording.watch') : t('lessons.recording.add');
  const buttonProps = {
    icon: lesson.recordingKey ? 'play' : 'add',
    label,
    accessibilityLabel: `${label}: ${describeLesson(lesson)}`,
    onPress: () => navigation.navigate('LessonRecording', { lessonId: lesson.id }),
  } as const;
  if (isOnNavy) return <ActionButton variant="light" {...buttonProps} />;
  if (lesson.recordingKey) return <ActionButton isCompact variant="secondary" {...buttonProps} />;
  return (
    <Column style={{ marginBottom: -spacing.lg }}>
      <Separator />
      <ActionButton isCompact variant="text" {...buttonProps} />
    </Column>
  );
}

/** Shows nothing when the user can do nothing with the lesson. */
export function LessonMenuButton(props: ActionProps & { onMove: (lesson: Lesson) => void }) {
  const { lesson, isOnNavy, onMove } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'LessonList'>['navigation']>();
  const { role } = useCurrentUser();
  // The list recycles this component, so each mutation takes the id that the menu was opened with.
  const cancellation = useApiMutation({
    send: cancelLesson,
    refreshes: ['lesson'],
    successMessage: t('lessons.cancel.done'),
  });
  const removal = useApiMutation({
    send: removeLesson,
    refreshes: ['lesson'],
    successMessage: t('common.deleted'),
    onSuccess: () => navigation.setParams({ lessonId: undefined }),
  });

  const options: (MenuOption | false)[] = [
    lesson.canChange && {
      label: t('lessons.move.title'),
      icon: 'time',
      onSelect: () => onMove(lesson),
    },
    lesson.canChange && {
      label: t('lessons.cancel.action'),
      icon: 'close-circle',
      isDestructive: true,
      onSelect: () =>
        showConfirmation({
          title: t('lessons.cancel.title'),
          message: t('lessons.cancel.hint'),
          confirmLabel: t('lessons.cancel.confirm'),
          dismissLabel: t('lessons.cancel.keep'),
          isDestructive: true,
          onConfirm: () => cancellation.mutate(lesson.id),
        }),
    },
    role === 'admin' && {
      label: t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onSelect: () =>
        confirmDeletion(t('lessons.deleteTitle'), t('lessons.deleteHint'), () =>
          removal.mutate(lesson.id)
        ),
    },
  ];
  if (!options.some(Boolean)) return null;
  return (
    <IconAction
      icon="ellipsis-horizontal"
      variant={isOnNavy ? 'overlay' : 'plain'}
      label={`${t('common.more')}: ${describeLesson(lesson)}`}
      onPress={() => showMenu(describeLesson(lesson), options)}
    />
  );
}
