import { sendUpload, setApiUrl, setCredentials } from '../../services/client';
import { installAdapters } from '../adapters';
import { MAX_FORM_BYTES, prepareUpload } from './upload';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: class {
    upload = mockUpload;
  },
}));

const recording = {
  uri: 'file:///lesson.mp4',
  name: 'lesson.mp4',
  mime: 'video/mp4',
  byteCount: MAX_FORM_BYTES + 1,
};
const sendRecording = (options) =>
  sendUpload('/lessons/{id}/recording', recording, { path: { id: 'lesson-1' }, ...options });

beforeEach(() => {
  installAdapters({ files: { prepareUpload } });
  setApiUrl('https://anbu.example.com');
  setCredentials({ token: 'token' });
});

test('a large file is streamed from disk with the token and progress', async () => {
  const onProgress = jest.fn();
  mockUpload.mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 1, totalBytes: 4 });
    return { status: 200, body: '{"id":"lesson-1"}', headers: {} };
  });

  await expect(sendRecording({ onProgress })).resolves.toEqual({ id: 'lesson-1' });

  expect(mockUpload).toHaveBeenCalledWith(
    'https://anbu.example.com/lessons/lesson-1/recording',
    expect.objectContaining({ fieldName: 'file', headers: { Authorization: 'Bearer token' } })
  );
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("a refused stream rejects with the server's code", async () => {
  mockUpload.mockResolvedValue({ status: 413, body: '{"code":"file_too_large"}', headers: {} });

  await expect(sendRecording()).rejects.toMatchObject({ status: 413, code: 'file_too_large' });
});

test('a small file goes in a form', async () => {
  expect(await prepareUpload({ ...recording, byteCount: MAX_FORM_BYTES })).toEqual({
    data: expect.any(FormData),
  });
});
