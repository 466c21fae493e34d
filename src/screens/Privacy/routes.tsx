import { getFormPageOptions, Stack } from '../../navigation/stack';
import { AccountDeletionScreen } from './AccountDeletionScreen';
import { PrivacyScreen } from './PrivacyScreen';

export type PrivacyParams = { Privacy: undefined; AccountDeletion: undefined };

export const privacyRoutes = (
  <>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen
      name="AccountDeletion"
      component={AccountDeletionScreen}
      options={getFormPageOptions}
    />
  </>
);
