import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import { File, UploadType } from 'expo-file-system';

import type { FileStore, SourceFile } from '../adapters';

/** On iOS, React Native holds a whole form in memory, which a lesson recording would exhaust. */
export const MAX_FORM_BYTES = 32 * 1024 * 1024;

/** Sends the request through expo-file-system, which streams the file from disk. */
function createStreamingAdapter({ uri, mime }: SourceFile): AxiosAdapter {
  return async (config) => {
    const signal = config.signal as AbortSignal | undefined;
    const upload = new File(uri).upload(`${config.baseURL}${config.url}`, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mime,
      headers: { Authorization: String(config.headers.Authorization) },
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        config.onUploadProgress?.({
          loaded: bytesSent,
          bytes: bytesSent,
          progress: bytesSent / totalBytes,
          lengthComputable: true,
        }),
    });
    const { status, body, headers } = await upload.catch((error: unknown) => {
      throw signal?.aborted ? new CanceledError() : error;
    });
    const response = { status, statusText: '', data: body, headers, config };
    if (status >= 300)
      throw new AxiosError(
        `upload failed with status ${status}`,
        undefined,
        config,
        undefined,
        response
      );
    return response;
  };
}

export const prepareUpload: FileStore['prepareUpload'] = async (file) => {
  if (file.byteCount > MAX_FORM_BYTES) return { adapter: createStreamingAdapter(file) };
  const form = new FormData();
  // React Native reads a part described by {uri, name, type}; the DOM typing expects a Blob.
  form.append('file', { uri: file.uri, name: file.name, type: file.mime } as unknown as Blob);
  return { data: form };
};
