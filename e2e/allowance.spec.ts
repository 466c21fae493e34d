import { shiftDate } from '../src/rules/allowance';
import { fetchLedger, findSheetField, openLedger, openWeek } from './support/allowance';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const findBalance = (phone: Phone) => phone.findControl('status', /Current balance/);

async function startWeekForJiwoo(teacher: Phone, spent: string) {
  await openLedger(teacher, /Jiwoo/);
  await teacher.tapButton('Add week');
  await expect(teacher.findControl('textbox', 'Paid')).toHaveValue('1000');
  await expect(teacher.findText('Previous balance ₱100')).toBeVisible();
  await teacher.fillField('Spent', spent);
}

test('acceptance check 5: a week that would make the balance negative is rejected', async ({
  server,
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await startWeekForJiwoo(teacher, '1200');
  await expect(teacher.findText('−₱100')).toBeVisible();

  await teacher.tapButton('Save');

  await expect(teacher.findText(/^Jiwoo Choi would be ₱100 short in week \d/)).toBeVisible();
  await expect(teacher.findControl('textbox', 'Spent')).toHaveValue('1200');
  expect((await fetchLedger(await server.signInAs('other-parent'), 'jiwoo')).balance).toBe(100);
});

test("acceptance check 6: a saved week shows on the parent's open Allowance screen", async ({
  openAppAs,
}) => {
  const parent = await openAppAs('other-parent');
  await parent.openSection('allowance');
  await expect(findBalance(parent)).toContainText('₱100');
  const teacher = await openAppAs('korean-teacher');

  await startWeekForJiwoo(teacher, '700');
  await teacher.tapButton('Save');

  await expect(findBalance(parent)).toContainText('₱400');
  await expect(parent.findText('+1,000 · −700')).toBeVisible();
});

test('any day in the date picker records the week of its Monday', async ({ server, openAppAs }) => {
  const api = await server.signInAs('korean-teacher');
  const { firstWeekStart } = await fetchLedger(api, 'harin');
  const teacher = await openAppAs('korean-teacher');
  await openLedger(teacher, /Harin/);
  await teacher.tapButton('Add week');

  await teacher.tapButton(/^Week of/);
  await teacher.page.locator('input[type=date]').fill(shiftDate(firstWeekStart, 6));
  await teacher.fillField('Spent', '250');
  await teacher.tapButton('Save');

  await expect(findBalance(teacher)).toContainText('₱750');
  expect((await fetchLedger(api, 'harin')).entries).toMatchObject([{ weekStart: firstWeekStart }]);
});

test('the class sheet saves the filled-in children together or not at all', async ({
  server,
  openAppAs,
}) => {
  const api = await server.signInAs('korean-teacher');
  const readBalances = () =>
    Promise.all(['jiwoo', 'harin'].map(async (id) => (await fetchLedger(api, id)).balance));
  const teacher = await openAppAs('korean-teacher');
  await openLedger(teacher, /Jiwoo/);
  await teacher.tapButton('Class sheet');

  await findSheetField(teacher, 'Jiwoo', 'spent').fill('700');
  await findSheetField(teacher, 'Harin', 'spent').fill('1050');
  await teacher.tapButton('Save for 2 children');
  await expect(teacher.findText(/^Harin Yoo would be ₱50 short/)).toBeVisible();
  expect(await readBalances()).toEqual([100, 0]);

  await findSheetField(teacher, 'Harin', 'spent').fill('950');
  await teacher.tapButton('Save for 2 children');
  await expect(teacher.findControl('button', /Harin Yoo 유하린 ₱50 /)).toBeVisible();
  expect(await readBalances()).toEqual([400, 50]);
});

test('the class sheet keeps what was typed after a restart', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openLedger(teacher, /Jiwoo/);
  await teacher.tapButton('Class sheet');
  await findSheetField(teacher, 'Jiwoo', 'spent').fill('700');

  await teacher.launchApp();
  await teacher.openSection('allowance');
  await teacher.tapButton('Class sheet');

  await expect(findSheetField(teacher, 'Jiwoo', 'spent')).toHaveValue('700');
  await expect(teacher.findControl('button', 'Save for 1 child')).toBeEnabled();
});

test('the class sheet keeps an amount that is typed while it saves', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openLedger(teacher, /Jiwoo/);
  await teacher.tapButton('Class sheet');
  await findSheetField(teacher, 'Jiwoo', 'spent').fill('700');
  const resumeRequests = teacher.network.pauseRequests(/^POST \/allowance-entries/);
  await teacher.tapButton('Save for 1 child');
  await findSheetField(teacher, 'Harin', 'spent').fill('250');

  resumeRequests();

  await expect(teacher.findControl('button', /Jiwoo Choi 최지우 ₱400 /)).toBeVisible();
  await expect(findSheetField(teacher, 'Harin', 'spent')).toHaveValue('250');
});

test("the return key of the class sheet moves to the next child's spent amount", async ({
  openAppAs,
}) => {
  const teacher = await openAppAs('korean-teacher');
  await openLedger(teacher, /Jiwoo/);
  await teacher.tapButton('Class sheet');

  await findSheetField(teacher, 'Chaewon', 'spent').press('Enter');

  await expect(findSheetField(teacher, 'Harin', 'spent')).toBeFocused();
});

test('the class sheet moves to the previous week', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openLedger(teacher, /Jiwoo/);
  await teacher.tapButton('Class sheet');

  await teacher.tapButton('Previous week');

  await expect(teacher.findControl('heading', 'Week 1')).toBeVisible();
  await expect(teacher.findControl('button', 'Previous week')).toBeDisabled();
});

test('the parent sees a correction with its old and new amount', async ({ openAppAs }) => {
  const teacher = await openAppAs('korean-teacher');
  await openLedger(teacher, /Jiwoo/);
  await openWeek(teacher, 1);
  await teacher.tapButton('Correct');
  await teacher.fillField('Spent', '850');
  await teacher.tapButton('Save');
  await expect(findBalance(teacher)).toContainText('₱150');

  const parent = await openAppAs('other-parent');
  await parent.openSection('allowance');
  await openWeek(parent, 1);

  await expect(parent.findText('₱900 → ₱850')).toBeVisible();
  await expect(parent.findControl('button', 'Correct')).toHaveCount(0);
});

test('the office deletes a week', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await openLedger(admin, /Jiwoo/);
  await openWeek(admin, 1);

  await admin.tapButton('Delete');
  await expect(admin.findText('Delete week 1?')).toBeVisible();
  await admin.tapButton('Delete');

  await expect(findBalance(admin)).toContainText('₱0');
});

test("an allowance alert opens the right child's ledger", async ({ server, openAppAs }) => {
  const api = await server.signInAs('korean-teacher');
  const parent = await openAppAs('parent');
  await parent.openTab('Alerts');
  const { entries, balance } = await fetchLedger(api, 'minjun');
  const [latest] = entries;
  await api.sendRequest('put', `/allowance-entries/${latest?.id}`, {
    paid: (latest?.paid ?? 0) + 10,
    spent: latest?.spent,
  });

  await parent.tapButton(/^Unread · Minjun Kim's allowance was corrected/);

  await expect(findBalance(parent)).toHaveAccessibleName(
    `Minjun Kim · Current balance ₱${(balance + 10).toLocaleString('en-US')}`
  );
});
