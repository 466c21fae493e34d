import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, EmptyPlaceholder, FormLayout, ScrollLayout } from '../../../components/ui';
import { translateErrorCode } from '../../../locales/errorMessage';
import type { ScreenProps } from '../../../navigation/stack';
import type { Lesson } from '../../../services/lessons';
import { useLesson } from '../queries';
import { ActiveCall } from './ActiveCall';
import type { CallEnding } from './callConnection';
import { CallPreview } from './CallPreview';
import { createCallSession } from './callSession';

const END_REASONS = {
  cancelled: 'cancelled',
  done: 'finished',
  scheduled: 'unavailable',
  live: 'unavailable',
} as const;

export function LessonCallScreen({ route }: ScreenProps<'LessonCall'>) {
  const { t } = useTranslation();
  const query = useLesson(route.params.lessonId);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const lesson = query.data;
  // The camera and the microphone never run behind another screen.
  if (!lesson || !isFocused) return <ScrollLayout title={t('lessons.call.title')} query={query} />;
  if (!lesson.canJoin) return <EndedCall ending={{ reason: END_REASONS[lesson.status] }} />;
  return (
    <LessonCall
      key={`${lesson.id}:${attemptCount}`}
      lesson={lesson}
      onRejoin={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

function LessonCall({ lesson, onRejoin }: { lesson: Lesson; onRejoin: () => void }) {
  const [session] = useState(() => createCallSession(lesson.id));
  const state = useStore(session.store);
  useEffect(() => {
    void session.open();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') session.enterBackground();
      if (appState === 'active') void session.enterForeground();
    });
    return () => {
      subscription.remove();
      session.close();
    };
  }, [session]);

  const props = { lesson, session, state };
  if (state.ending) return <EndedCall ending={state.ending} onRejoin={onRejoin} />;
  if (state.connection) return <ActiveCall {...props} connection={state.connection} />;
  return <CallPreview {...props} />;
}

function EndedCall({ ending, onRejoin }: { ending: CallEnding; onRejoin?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = 'reason' in ending ? ending.reason : undefined;
  const texts =
    'reason' in ending
      ? {
          title: t(`lessons.call.ended.${ending.reason}.title`),
          hint: t(`lessons.call.ended.${ending.reason}.hint`),
        }
      : { title: t('lessons.call.joinFailed'), hint: translateErrorCode(ending.errorCode) };
  const canRejoin = reason === undefined || reason === 'replaced' || reason === 'moved';
  return (
    <FormLayout
      title={t('lessons.call.title')}
      footer={<ActionButton label={t('common.done')} onPress={navigation.goBack} />}>
      <EmptyPlaceholder
        icon={reason === 'finished' ? 'checkmark-circle' : 'videocam-off'}
        tone={reason === 'finished' ? 'green' : 'blue'}
        {...texts}
        action={
          canRejoin && onRejoin ? { label: t('lessons.call.rejoin'), onPress: onRejoin } : undefined
        }
      />
    </FormLayout>
  );
}
