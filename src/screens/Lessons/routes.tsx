import { getFormPageOptions, Stack } from '../../navigation/stack';
import { LessonCallScreen } from './call/LessonCallScreen';
import { LessonListScreen } from './LessonListScreen';
import { LessonRecordingScreen } from './recording/LessonRecordingScreen';
import { ScheduleLessonScreen } from './ScheduleLessonScreen';

export type LessonsParams = {
  LessonList: { lessonId?: string } | undefined;
  LessonCall: { lessonId: string };
  LessonRecording: { lessonId: string };
  ScheduleLesson: { studentId?: string } | undefined;
};

export const lessonRoutes = (
  <>
    <Stack.Screen name="LessonList" component={LessonListScreen} />
    <Stack.Screen name="LessonCall" component={LessonCallScreen} />
    <Stack.Screen name="LessonRecording" component={LessonRecordingScreen} />
    <Stack.Screen
      name="ScheduleLesson"
      component={ScheduleLessonScreen}
      options={getFormPageOptions}
    />
  </>
);
