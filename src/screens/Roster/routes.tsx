import { Stack } from '../../navigation/stack';
import { RosterImportScreen } from './RosterImportScreen';

export type RosterParams = { RosterImport: { sessionId: string } };

export const rosterRoutes = <Stack.Screen name="RosterImport" component={RosterImportScreen} />;
