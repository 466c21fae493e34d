import { getFormPageOptions, Stack } from '../../navigation/stack';
import { EditThreadScreen } from './EditThreadScreen';
import { NewThreadScreen } from './NewThreadScreen';
import { ThreadDetailScreen } from './ThreadDetailScreen';

export type QuestionsParams = {
  ThreadDetail: { threadId: string };
  NewThread: { studentId?: string } | undefined;
  EditThread: { threadId: string };
};

export const questionRoutes = (
  <>
    <Stack.Screen
      name="ThreadDetail"
      component={ThreadDetailScreen}
      getId={({ params }) => params.threadId}
    />
    <Stack.Screen name="NewThread" component={NewThreadScreen} options={getFormPageOptions} />
    <Stack.Screen name="EditThread" component={EditThreadScreen} options={getFormPageOptions} />
  </>
);
