import { PhotoPager } from '../../components/media/PhotoPager';
import type { ScreenProps } from '../../navigation/stack';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  return <PhotoPager {...route.params} />;
}
