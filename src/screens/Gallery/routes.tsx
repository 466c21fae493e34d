import { getFormPageOptions, Stack } from '../../navigation/stack';
import { GalleryScreen } from './GalleryScreen';
import { GalleryViewerScreen } from './GalleryViewerScreen';
import { PhotoUploadScreen } from './PhotoUploadScreen';
import type { PhotoSource } from './queries';

export type GalleryParams = {
  Gallery: { batchId?: string; isChildOnly?: boolean } | undefined;
  GalleryViewer: { source: PhotoSource; photoId: string };
  /** Uploads to the selected child's session. */
  PhotoUpload: undefined;
};

export const galleryRoutes = (
  <>
    <Stack.Screen name="Gallery" component={GalleryScreen} />
    <Stack.Screen
      name="GalleryViewer"
      component={GalleryViewerScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="PhotoUpload" component={PhotoUploadScreen} options={getFormPageOptions} />
  </>
);
