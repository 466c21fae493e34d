import { MEGABYTE } from '../../services/media';

const KILOBYTE = 1024;

/** Formats a file size as "340 KB" or "1.5 MB", with a non-breaking space. */
export function formatByteCount(byteCount: number) {
  const kilobyteCount = Math.ceil(byteCount / KILOBYTE);
  if (kilobyteCount < KILOBYTE) return `${kilobyteCount}\u00a0KB`;
  return `${Number((byteCount / MEGABYTE).toFixed(1))}\u00a0MB`;
}
