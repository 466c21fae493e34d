import { getFormPageOptions, Stack } from '../../navigation/stack';
import { AnswerFormScreen } from './AnswerFormScreen';
import { HomeSchoolScreen } from './HomeSchoolScreen';
import { MissionDetailScreen } from './MissionDetailScreen';
import { MissionFormScreen } from './MissionFormScreen';
import { ReviewFormScreen } from './ReviewFormScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';
import { SubmissionDetailScreen } from './SubmissionDetailScreen';

export type HomeSchoolParams = {
  HomeSchool: undefined;
  SubmissionDetail: { submissionId: string };
  AnswerForm: { submissionId: string };
  ReviewQueue: undefined;
  /** With `isFromQueue`, each review leads to the next waiting answer. */
  ReviewForm: { submissionId: string; isFromQueue?: boolean };
  MissionDetail: { missionId: string };
  /** Edits `missionId`, or else creates the mission of `weekNo`. */
  MissionForm: { sessionId: string; weekNo: number; missionId?: string };
};

export const homeSchoolRoutes = (
  <>
    <Stack.Screen name="HomeSchool" component={HomeSchoolScreen} />
    <Stack.Screen
      name="SubmissionDetail"
      component={SubmissionDetailScreen}
      getId={({ params }) => params.submissionId}
    />
    <Stack.Screen name="AnswerForm" component={AnswerFormScreen} options={getFormPageOptions} />
    <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
    <Stack.Screen
      name="ReviewForm"
      component={ReviewFormScreen}
      getId={({ params }) => params.submissionId}
      options={getFormPageOptions}
    />
    <Stack.Screen name="MissionDetail" component={MissionDetailScreen} />
    <Stack.Screen name="MissionForm" component={MissionFormScreen} options={getFormPageOptions} />
  </>
);
