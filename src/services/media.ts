import { getAdapters, type DownloadRequest, type SourceFile } from '../platform/adapters';
import { ApiError } from './apiError';
import { buildApiUrl, buildAuthHeaders, sendUpload, type UploadOptions } from './client';
import { uploadLimits } from './generated/limits';

export const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_BYTES = uploadLimits.uploadMedia['x-max-image-bytes'];
export const MAX_PDF_BYTES = uploadLimits.uploadMedia['x-max-bytes'];

/** Throws the server's own error for an oversized file, without sending the file. */
export function assertFileSize(file: Pick<SourceFile, 'byteCount'>, maxBytes: number) {
  if (file.byteCount > maxBytes) {
    throw new ApiError(413, 'file_too_large', { megabytes: String(maxBytes / MEGABYTE) });
  }
}

export const uploadMedia = (file: SourceFile, options: UploadOptions) =>
  sendUpload('/media', file, options);

export const buildMediaPath = (key: string) => `/media/${key}`;

/** Downloads the API path `route` into the file store. Rejects with ApiError. */
export async function downloadFile(
  route: string,
  request: Omit<DownloadRequest, 'url' | 'headers'>
) {
  try {
    await getAdapters().files.download({
      ...request,
      url: buildApiUrl(route),
      headers: buildAuthHeaders(),
    });
  } catch {
    // The native downloader reports no status.
    throw new ApiError(0, 'download_failed');
  }
}
