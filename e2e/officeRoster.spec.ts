import { createRoster, openCampSession, openRosterImport, tapRow } from './support/office';
import { expect, test } from './support/test';

test('a roster with errors names each row and column, and imports only once corrected', async ({
  server,
  openAppAs,
}) => {
  const api = await server.signInAs('admin');
  const admin = await openAppAs('admin');
  await openRosterImport(admin);

  await admin.pickFiles(
    'Choose a file',
    createRoster([
      '2001,남도현,,4,,nam@example.com,',
      '2002,류시아,,5,,ryu-at-example,',
      '2001,백서아,,3,,,',
    ])
  );

  await expect(admin.findText(/^2 problems were found/)).toBeVisible();
  await expect(admin.page.getByText('Row 3Parent emailThis is not a valid email')).toBeVisible();
  await expect(
    admin.page.getByText('Row 4Student IDThe student ID 2001 is also in row 2.')
  ).toBeVisible();
  await expect(admin.findControl('button', /^Import \d/)).toHaveCount(0);

  await admin.pickFiles(
    'Choose another file',
    createRoster(['2001,남도현,,4,,nam@example.com,', '2002,류시아,,5,,ryu@example.com,'])
  );
  await expect(admin.findText('New parent: ryu@example.com')).toBeVisible();
  expect(await api.listItems('/students?search=200')).toEqual([]);
  await admin.tapButton('Import 2 students');

  await expect(admin.findText('Roster imported')).toBeVisible();
  expect(await api.listItems('/students?search=200')).toMatchObject([
    { name: '남도현' },
    { name: '류시아' },
  ]);
});

test('a refused roster file is explained', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await openRosterImport(admin);

  await admin.pickFiles('Choose a file', createRoster(['1,2'], 'Room,Bed'));

  await expect(admin.page.getByRole('alert')).toContainText('No header row was found');
});

test('the template and the export are shared as workbooks', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  async function shareWorkbook(rowTitle: string) {
    const [download] = await Promise.all([
      admin.page.waitForEvent('download'),
      tapRow(admin, rowTitle),
    ]);
    return download.suggestedFilename();
  }

  await openCampSession(admin);
  expect(await shareWorkbook('Export allowance')).toMatch(/^allowance-scores-[\d-]+\.xlsx$/);
  await tapRow(admin, 'Import roster');
  expect(await shareWorkbook('Get the template')).toBe('roster-template.xlsx');
});

test('a roster check that fails is retried with the same file', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await openRosterImport(admin);
  admin.network.injectFault(/roster\?/, 'error');
  await admin.pickFiles('Choose a file', createRoster(['2001,남도현,,4,,nam@example.com,']));
  await expect(admin.page.getByRole('alert')).toContainText('roster.csv');
  admin.network.restore();

  await admin.tapButton('Retry');

  await expect(admin.findControl('button', 'Import 1 student')).toBeVisible();
});

test('an unclosed quotation mark is reported with its row', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await openRosterImport(admin);

  await admin.pickFiles('Choose a file', createRoster(['2001,남도현', '2002,"류시아']));

  await expect(admin.page.getByRole('alert')).toContainText('in row 3 is not closed');
});
