import { Stack } from '../../navigation/stack';
import { CampMapScreen } from './CampMapScreen';

export type CampMapParams = { CampMap: undefined };

export const campMapRoutes = <Stack.Screen name="CampMap" component={CampMapScreen} />;
