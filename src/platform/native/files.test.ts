import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFiles } from './files';

const mockStoredUris = new Set();

jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///documents/' }, info: () => ({ isDirectory: false }) },
  File: class {
    static downloadFileAsync = jest.fn();
    parentDirectory = { create: () => undefined };
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return mockStoredUris.has(this.uri);
    }
    delete = () => mockStoredUris.delete(this.uri);
    copy = async (destination) => mockStoredUris.add(destination.uri);
    move = async (destination) => mockStoredUris.add(destination.uri).delete(this.uri);
  },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

const download = {
  url: 'https://anbu.example.com/media/key',
  headers: {},
  path: 'downloads/ticket.pdf',
};

beforeEach(() => {
  mockStoredUris.clear();
  jest.clearAllMocks();
});

test('an imported file lives in the documents directory, not the cache', async () => {
  await nativeFiles.importFile('file:///cache/picked.jpg', 'unsent/user/1');

  expect([...mockStoredUris]).toEqual(['file:///documents/unsent/user/1']);
});

test("a user's file name cannot end the path early", () => {
  expect(nativeFiles.getUri('downloads/항공권 #1?.pdf')).toBe(
    `file:///documents/downloads/${encodeURIComponent('항공권 #1?.pdf')}`
  );
});

test('a finished download is at its path', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => mockStoredUris.add(file.uri));

  await nativeFiles.download(download);

  expect([...mockStoredUris]).toEqual(['file:///documents/downloads/ticket.pdf']);
});

test('a broken download leaves no file', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    mockStoredUris.add(file.uri);
    throw new Error('connection lost');
  });

  await expect(nativeFiles.download(download)).rejects.toThrow('connection lost');

  expect(mockStoredUris.size).toBe(0);
});

test('a PDF opens in a viewer on Android and in the share sheet on iOS', async () => {
  await nativeFiles.view('downloads/ticket.pdf', 'application/pdf');

  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('saving a photo asks only to add, not to read', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await nativeFiles.saveToPhotoLibrary('downloads/photo.jpg');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///documents/downloads/photo.jpg');
});

test('a denied photo permission is reported as such', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(nativeFiles.saveToPhotoLibrary('downloads/photo.jpg')).rejects.toMatchObject({
    permission: 'photoLibrary',
  });
});
