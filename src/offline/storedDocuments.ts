import { getAdapters } from '../platform/adapters';
import { isUnavailable } from '../services/apiError';
import { fetchDocument, type StudentDocument } from '../services/documents';
import { buildDownloadPath } from './downloads';
import { openUserStorage } from './userStorage';

// The records of downloaded documents are kept apart from the query cache, which evicts old lists.
const INDEX_KEY = 'stored-documents';

let lastIndexChange: Promise<unknown> = Promise.resolve();

const openIndex = (userId: string) => openUserStorage<StudentDocument[]>(userId, 'local');
const readIndex = async (userId: string) => (await openIndex(userId).read(INDEX_KEY)) ?? [];
const buildDocumentPath = ({ fileKey, fileName }: StudentDocument) =>
  buildDownloadPath(fileKey, fileName);

/** Changes run one at a time, so that none overwrites another. */
function changeIndex(userId: string, change: (documents: StudentDocument[]) => StudentDocument[]) {
  const indexChange = lastIndexChange.then(async () =>
    openIndex(userId).write(INDEX_KEY, change(await readIndex(userId)))
  );
  lastIndexChange = indexChange.catch(() => undefined);
  return indexChange;
}

/** Call it before the download starts, so that no stored file is missing from the index. */
export function registerStoredDocument(userId: string, document: StudentDocument) {
  return changeIndex(userId, (documents) => [
    document,
    ...documents.filter(({ id }) => id !== document.id),
  ]);
}

async function deleteStoredDocument(userId: string, document: StudentDocument) {
  await getAdapters().files.remove(buildDocumentPath(document));
  await changeIndex(userId, (documents) => documents.filter(({ id }) => id !== document.id));
}

/**
 * Deletes the copy of each document that the server no longer shows to the user, and returns the
 * documents that remain on the phone. A request that fails for any other reason deletes nothing.
 */
export async function pruneStoredDocuments(userId: string) {
  await Promise.all(
    (await readIndex(userId)).map((document) =>
      fetchDocument(document.id).catch((error: unknown) =>
        isUnavailable(error) ? deleteStoredDocument(userId, document) : undefined
      )
    )
  );
  const { files } = getAdapters();
  return (await readIndex(userId)).filter((document) => files.exists(buildDocumentPath(document)));
}
