/** Downloaded files live under one directory, which sign-out deletes. */
export const DOWNLOAD_DIRECTORY = 'downloads';

/** `id` keeps equal file names apart, and `fileName` is what the share sheet shows. */
export function buildDownloadPath(id: string, fileName: string) {
  return `${DOWNLOAD_DIRECTORY}/${id}/${fileName.replace(/[/\\:*?"<>|]/g, '_')}`;
}
