import { getFormPageOptions, Stack } from '../../navigation/stack';
import { AllowanceScreen } from './AllowanceScreen';
import { ClassSheetScreen } from './ClassSheetScreen';

export type AllowanceParams = {
  Allowance: undefined;
  AllowanceSheet: { sessionId: string; weekStart: string };
};

export const allowanceRoutes = (
  <>
    <Stack.Screen name="Allowance" component={AllowanceScreen} />
    <Stack.Screen name="AllowanceSheet" component={ClassSheetScreen} options={getFormPageOptions} />
  </>
);
