import { Stack } from '../../navigation/stack';
import { DocumentImageScreen } from './DocumentImageScreen';
import { DocumentListScreen } from './DocumentListScreen';

export type DocumentsParams = {
  DocumentList: { documentId?: string } | undefined;
  DocumentImage: { documentId: string };
};

export const documentRoutes = (
  <>
    <Stack.Screen name="DocumentList" component={DocumentListScreen} />
    <Stack.Screen name="DocumentImage" component={DocumentImageScreen} />
  </>
);
