import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError, type FilePicker, type PickedImage } from '../adapters';

const JPEG_QUALITY = 0.85;

function convertAsset(asset: ImagePicker.ImagePickerAsset, defaultMime: string): PickedImage {
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    name: asset.fileName ?? file.name,
    mime: asset.mimeType ?? defaultMime,
    byteCount: asset.fileSize ?? file.size,
    width: asset.width,
    height: asset.height,
  };
}

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('camera');
  // At full quality, a photo from a high-resolution camera can exceed the size limit.
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: JPEG_QUALITY });
}

// The system's photo picker needs no permission.
function launchLibrary(maxCount: number) {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

export const nativePicker: FilePicker = {
  async pickImages(source, maxCount) {
    const { assets } = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount));
    return (assets ?? []).map((asset) => convertAsset(asset, 'image/jpeg'));
  },

  async convertToJpeg({ uri, width, height }, maxEdge) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxEdge) {
      context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
    }
    const image = await context.renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // Bitmaps are native memory, which garbage collection frees too late for a batch of 100.
      image.release();
      context.release();
    }
  },

  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return undefined;
    return {
      uri: asset.uri,
      name: asset.name,
      mime: asset.mimeType ?? 'application/octet-stream',
      byteCount: asset.size ?? new File(asset.uri).size,
    };
  },

  async pickVideo() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'videos',
      // iOS hands over a QuickTime file unless it exports the video, which gives an MP4.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
    return assets?.[0] && convertAsset(assets[0], 'video/mp4');
  },
};
