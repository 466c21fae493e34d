import type { Schemas } from '../../src/services/client';
import type { ApiClient } from './api';
import type { Phone } from './phone';

const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

/** Returns a file in the shape that Playwright's file chooser takes. `byteCount` pads it. */
export function createPdf(name: string, byteCount = PDF_CONTENT.length) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.concat([PDF_CONTENT], byteCount) };
}

/** Files a PDF, unless `fields` names another file, and returns the document. */
export async function addDocument(
  api: ApiClient,
  studentId: string,
  title: string,
  fields: Partial<Schemas['DocumentInput']> = {}
) {
  const fileKey = fields.fileKey ?? (await api.uploadFile('/media', 'form.pdf', PDF_CONTENT)).key;
  const input = { studentId, title, type: 'other', fileKey, ...fields };
  return api.sendRequest<Schemas['DocumentView']>('post', '/documents', input);
}

/** Taps a control that opens the share sheet, and returns the name of the shared file. */
export async function readSharedFileName(phone: Phone, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonName),
  ]);
  return download.suggestedFilename();
}

export function countStoredFiles(phone: Phone) {
  return phone.page.evaluate(async () => (await (await caches.open('anbu-files')).keys()).length);
}
