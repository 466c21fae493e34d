import type { Schemas } from '../src/services/client';
import { uploadLimits } from '../src/services/generated/limits';
import { addDocument, countStoredFiles, createPdf, readSharedFileName } from './support/documents';
import { waitForCachedQuery } from './support/flows';
import { createPng } from './support/images';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const MAX_PDF_BYTES = uploadLimits.uploadMedia['x-max-bytes'];
const E_TICKET_ROW = /^인천-세부 왕복 항공권/;

async function startPdfUpload(phone: Phone, file: ReturnType<typeof createPdf>, title: string) {
  await phone.openSection('documents');
  await phone.tapButton('Upload');
  await phone.pickFiles('Choose a PDF file', file);
  await phone.fillField('Title', title);
}

test('acceptance check 9: a denied camera is explained, and the library still works', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent', { deny: ['camera'] });
  await parent.openSection('documents');

  await parent.tapButton('Upload');
  await parent.tapButton('Take a photo');
  await expect(parent.findText(parent.t('common.permissions.camera.hint'))).toBeVisible();
  await parent.tapButton('Cancel');
  await parent.tapButton('Upload');
  await parent.pickFiles('Choose from library', createPng());
  await parent.findControl('radio', 'School contract').click();
  await parent.fillField('Title', 'Signed contract');
  await parent.tapButton('Add document');

  await expect(parent.findControl('button', /^Signed contract/)).toBeVisible();
  const api = await server.signInAs('korean-teacher');
  expect(await api.listItems('/documents?studentId=harin')).toMatchObject([
    { title: 'Signed contract', type: 'school_contract', mime: 'image/jpeg' },
  ]);
});

test('a downloaded e-ticket opens offline after a restart', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  await parent.openSection('documents');
  await readSharedFileName(parent, E_TICKET_ROW);
  await waitForCachedQuery(parent, 'documents');

  parent.network.disconnect();
  await parent.launchApp();
  await parent.openSection('documents');

  await expect(parent.findControl('button', E_TICKET_ROW)).toContainText('Available offline');
  expect(await readSharedFileName(parent, E_TICKET_ROW)).toBe('김서연 인천-세부 왕복 항공권.pdf');
});

test('a downloaded image opens in the app offline, even without the cached list', async ({
  server,
  openAppAs,
}) => {
  const api = await server.signInAs('new-parent');
  await addDocument(api, 'harin', 'Passport', { fileKey: await api.uploadImage() });
  const parent = await openAppAs('new-parent');
  await parent.openSection('documents');
  await parent.tapButton('More for Passport');
  await parent.tapButton(/^Download/);
  await expect(parent.findText('Available offline')).toBeVisible();
  await waitForCachedQuery(parent, 'documents');
  parent.network.disconnect();
  // Renaming the list's query key has the effect of evicting it from the cache.
  await parent.page.addInitScript(() => {
    for (const [key, value] of Object.entries<string>(localStorage))
      if (key.endsWith(':queries'))
        localStorage.setItem(key, value.replaceAll('"documents\\', '"evicted\\'));
  });

  await parent.launchApp();
  await parent.openSection('documents');
  await parent.tapButton(/^Passport/);

  await expect(parent.findControl('img', 'Passport')).toHaveJSProperty('naturalWidth', 320);
});

test('a 20 MB PDF is accepted, and one byte more is refused while the draft stays', async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent');
  await startPdfUpload(parent, createPdf('insurance.pdf', MAX_PDF_BYTES), 'Insurance');

  await parent.tapButton('Change file');
  await parent.pickFiles('Choose a PDF file', createPdf('larger.pdf', MAX_PDF_BYTES + 1));
  await expect(parent.findText('This file is too large. The limit is 20 MB.').last()).toBeVisible();
  await parent.tapButton('Add document');

  await expect(parent.findControl('button', /^Insurance/)).toContainText(/20\sMB/);
  const api = await server.signInAs('new-parent');
  expect(await api.listItems<Schemas['DocumentView']>('/documents')).toMatchObject([
    { title: 'Insurance', fileName: 'insurance.pdf', byteCount: MAX_PDF_BYTES },
  ]);
});

test('a failed upload keeps its draft through a restart, and Retry finishes it', async ({
  openAppAs,
}) => {
  const parent = await openAppAs('new-parent');
  parent.network.injectFault(/^POST \/media/, 'error');
  await startPdfUpload(parent, createPdf('insurance.pdf'), 'Insurance');

  await parent.launchApp();
  await parent.openSection('documents');
  await parent.tapButton('Continue upload');
  const failure = parent.findText('The file did not upload. Your draft is saved.');
  await expect(failure).toBeVisible();
  parent.network.restore();
  await parent.tapButton('Retry');
  await expect(failure).toHaveCount(0);
  await parent.tapButton('Add document');

  await expect(parent.findControl('button', /^Insurance/)).toBeVisible();
});

test("a document's type names it until the parent writes a title", async ({ openAppAs }) => {
  const parent = await openAppAs('new-parent');
  await startPdfUpload(parent, createPdf('scan.pdf'), '');
  const titleField = parent.findControl('textbox', 'Title');

  await parent.findControl('radio', 'E-ticket').click();
  await expect(titleField).toHaveValue('E-ticket');

  await titleField.fill('Return flight');
  await parent.findControl('radio', 'Other').click();
  await expect(titleField).toHaveValue('Return flight');
});

test('a document is shared from its menu', async ({ openAppAs }) => {
  const parent = await openAppAs('parent');
  await parent.openSection('documents');

  await parent.tapButton('More for 인천-세부 왕복 항공권');

  expect(await readSharedFileName(parent, 'Share')).toBe('김서연 인천-세부 왕복 항공권.pdf');
});

test('the uploader deletes a document', async ({ server, openAppAs }) => {
  await addDocument(await server.signInAs('new-parent'), 'harin', 'Wrong file');
  const parent = await openAppAs('new-parent');
  await parent.openSection('documents');

  await parent.tapButton('More for Wrong file');
  await parent.tapButton('Delete');
  await expect(parent.findText('Delete this document?')).toBeVisible();
  await parent.tapButton('Delete');

  await expect(parent.findText('No documents yet')).toBeVisible();
});

test('the stored copy of a removed document is deleted', async ({ server, openAppAs }) => {
  const adminApi = await server.signInAs('admin');
  const { id } = await addDocument(adminApi, 'harin', 'Misfiled contract');
  const parent = await openAppAs('new-parent');
  await parent.openSection('documents');
  await readSharedFileName(parent, /^Misfiled contract/);
  expect(await countStoredFiles(parent)).toBe(1);

  await adminApi.sendRequest('delete', `/documents/${id}`);

  await expect.poll(() => countStoredFiles(parent)).toBe(0);
});

test("an alert brings its document forward, in the right child's list", async ({
  server,
  openAppAs,
}) => {
  const parent = await openAppAs('parent');
  await parent.openTab('Alerts');
  await addDocument(await server.signInAs('admin'), 'minjun', 'Completion letter');

  await parent.tapButton(/^Unread · New document for Minjun Kim/);

  await expect(parent.findControl('heading', 'Completion letter')).toBeVisible();
  expect(await readSharedFileName(parent, 'Open')).toBe('form.pdf');
});

test("a link to another family's document is not available", async ({ server, openAppAs }) => {
  const { id } = await addDocument(await server.signInAs('admin'), 'jiwoo', 'Choi passport');

  const parent = await openAppAs('parent', { link: `anbu://document/${id}` });

  await expect(parent.findText('Not available')).toBeVisible();
  await expect(parent.page.getByText('Choi passport')).toHaveCount(0);
});

test('a linked document that is removed while it is open becomes not available', async ({
  server,
  openAppAs,
}) => {
  const adminApi = await server.signInAs('admin');
  const { id } = await addDocument(adminApi, 'harin', 'Misfiled contract');
  const parent = await openAppAs('new-parent', { link: `anbu://document/${id}` });
  await expect(parent.findControl('button', /^Misfiled contract/)).toBeVisible();
  // The stale list still holds the document when its own query is refused.
  parent.network.injectFault(/^GET \/documents\?/, 'error');

  await adminApi.sendRequest('delete', `/documents/${id}`);

  await expect(parent.findText('Not available')).toBeVisible();
});
