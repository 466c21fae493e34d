import { getFormPageOptions, Stack } from '../../navigation/stack';
import type { UpdateKind } from '../../services/updates';
import { EditPostScreen } from './EditPostScreen';
import { NewPostScreen } from './NewPostScreen';
import { UpdateDetailScreen } from './UpdateDetailScreen';

export type UpdatesParams = {
  UpdateDetail: { updateId: string };
  NewPost: { kind?: UpdateKind; studentIds?: string[] } | undefined;
  EditPost: { updateId: string };
};

export const updateRoutes = (
  <>
    <Stack.Screen
      name="UpdateDetail"
      component={UpdateDetailScreen}
      getId={({ params }) => params.updateId}
    />
    <Stack.Screen name="NewPost" component={NewPostScreen} options={getFormPageOptions} />
    <Stack.Screen name="EditPost" component={EditPostScreen} options={getFormPageOptions} />
  </>
);
