import type { FilePicker, SourceFile } from '../../src/platform/adapters';
import { assertPermitted } from './permissions';

function chooseFiles(accept: string, multiple = false) {
  return new Promise<SourceFile[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const files = [...(input.files ?? [])];
      resolve(
        files.map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mime: file.type,
          byteCount: file.size,
        }))
      );
    };
    input.click();
  });
}

export const browserPicker: FilePicker = {
  async pickImages(source, maxCount) {
    if (source === 'camera') assertPermitted('camera');
    const files = await chooseFiles(
      'image/jpeg,image/png,.heic',
      source === 'library' && maxCount > 1
    );
    // convertToJpeg measures the image when it decodes it.
    return files.map((file) => ({ ...file, width: 0, height: 0 }));
  },

  async convertToJpeg({ uri, name }, maxEdge) {
    // Chromium cannot decode HEIC. The server converts it.
    if (/\.heic$/i.test(name)) return uri;
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale)
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }));
  },

  pickDocument: async (mimeTypes) => (await chooseFiles(mimeTypes.join(',')))[0],
  pickVideo: async () => (await chooseFiles('video/mp4'))[0],
};
