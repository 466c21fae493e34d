import { Stack } from '../../navigation/stack';
import { ChildProfileScreen } from './ChildProfileScreen';

export type ChildParams = { ChildProfile: { studentId: string } };

export const childRoutes = (
  <Stack.Screen
    name="ChildProfile"
    component={ChildProfileScreen}
    getId={({ params }) => params.studentId}
  />
);
