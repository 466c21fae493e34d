import type { FileStore } from '../../src/platform/adapters';
import { assertPermitted } from './permissions';

// Files are kept in Cache Storage, which survives a reload, and are exposed as object URLs.
const objectUrlsByPath = new Map<string, string>();

const openCache = () => caches.open('anbu-files');
const buildCacheKey = (path: string) => `/files?path=${encodeURIComponent(path)}`;
const readBlob = async (uri: string) => (await fetch(uri)).blob();

export async function loadStoredFiles() {
  const cache = await openCache();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    const path = new URL(request.url).searchParams.get('path');
    if (blob && path) objectUrlsByPath.set(path, URL.createObjectURL(blob));
  }
}

async function writeFile(path: string, blob: Blob) {
  await (await openCache()).put(buildCacheKey(path), new Response(blob));
  objectUrlsByPath.set(path, URL.createObjectURL(blob));
  return blob.size;
}

/** Viewing, sharing and saving a file all become a browser download. */
async function offerDownload(path: string) {
  const href = objectUrlsByPath.get(path);
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
}

export const browserFiles: FileStore = {
  exists: (path) => objectUrlsByPath.has(path),
  getUri: (path) => objectUrlsByPath.get(path) ?? '',
  importFile: async (uri, path) => writeFile(path, await readBlob(uri)),

  async download({ url, headers, path, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download failed with status ${response.status}`);
    const totalBytes = Number(response.headers.get('Content-Length'));
    let receivedBytes = 0;
    const progressCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress?.(receivedBytes, totalBytes);
        controller.enqueue(chunk);
      },
    });
    await writeFile(
      path,
      await new Response(response.body?.pipeThrough(progressCounter), response).blob()
    );
  },

  async remove(removedPath) {
    const paths = [...objectUrlsByPath.keys()].filter((path) =>
      `${path}/`.startsWith(`${removedPath}/`)
    );
    for (const path of paths) {
      objectUrlsByPath.delete(path);
      await (await openCache()).delete(buildCacheKey(path));
    }
  },

  // The browser keeps no copies of picked files or of images.
  clearCaches: async () => undefined,

  async prepareUpload({ uri, name }) {
    const form = new FormData();
    form.append('file', await readBlob(uri), name);
    return { data: form };
  },

  view: offerDownload,
  share: offerDownload,

  async saveToPhotoLibrary(path) {
    assertPermitted('photoLibrary');
    await offerDownload(path);
  },
};
