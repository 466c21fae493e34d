import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativePicker } from './picker';

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: class {} }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockConversion() {
  const image = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///converted.jpg' })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('a denied camera is reported, and the library still opens', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic', fileName: 'a.heic', fileSize: 5 }],
  });

  await expect(nativePicker.pickImages('camera', 1)).rejects.toMatchObject({
    permission: 'camera',
  });
  await expect(nativePicker.pickImages('library', 3)).resolves.toMatchObject([
    { name: 'a.heic', byteCount: 5 },
  ]);
});

test('a cancelled picker returns no images', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(nativePicker.pickImages('library', 3)).resolves.toEqual([]);
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 640, height: 480 }, []],
])('an image of %j is resized by its longest edge only', async (size, expectedCalls) => {
  const { context } = mockConversion();

  await nativePicker.convertToJpeg({ uri: 'file:///a.jpg', ...size }, 2048);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a HEIC image is saved as JPEG', async () => {
  const { image } = mockConversion();

  await nativePicker.convertToJpeg({ uri: 'file:///a.heic', width: 640, height: 480 }, 2048);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
