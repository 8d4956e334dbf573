import { createUniqueEmail } from '@trm/server/test/shop';
import {
  fillField,
  getRow,
  getTaskDetail,
  getText,
  openDestination,
  openSetting,
  pressButton,
  getDialog,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseImportFile, createStockRows, createWorkbookFile, STOCK_HEADERS } from './support/imports';

test('a point-of-sale export becomes an accepted form, in two browsers', async ({ server, openApp }) => {
  const staffEmail = createUniqueEmail('Ana');
  const manager = await openApp(null);
  const staff = await openApp(null);

  await test.step('the manager creates the organisation', async () => {
    await signIn(manager, server, createUniqueEmail('Maria'));
    await pressButton(manager, 'Create an organisation');
    await fillField(manager, 'Organisation name', 'North Shop');
    await fillField(manager, 'Your name', 'Maria');
    await pressButton(manager, 'Create organisation');
  });

  await test.step('a colleague joins with an invite', async () => {
    await openSetting(manager, 'Members');
    await pressButton(manager, 'Invite');
    await fillField(manager, 'E-mail addresses', staffEmail);
    await pressButton(manager, 'Send invites');
    const inviteCode = await getText(manager, /^[A-Z2-9]{8}$/).innerText();
    await signIn(staff, server, staffEmail);
    await pressButton(staff, 'Enter an invite code');
    await fillField(staff, 'Invite code', inviteCode);
    await fillField(staff, 'Your name', 'Ana');
    await pressButton(staff, 'Join');
    await expect(getText(staff, 'No tasks yet')).toBeVisible();
  });

  await test.step('the manager builds a form', async () => {
    await openSetting(manager, 'Templates');
    await pressButton(manager, 'New template');
    await fillField(manager, 'Template name', 'Shelf count');
    await pressButton(manager.getByRole('group', { name: 'Add a field' }), 'Number');
    await fillField(manager, 'Label', 'Units on shelf');
    await manager.getByRole('checkbox', { name: 'Mandatory' }).click();
    await fillField(manager, 'Minimum', '0');
    await pressButton(manager, 'Save');
    await expect(getRow(manager, 'Shelf count')).toBeVisible();
  });

  await test.step('the manager imports the export', async () => {
    const rows = createStockRows([...Array(8).fill(staffEmail), 'nobody@example.com', 'left@example.com']);
    await openDestination(manager, 'Import');
    await pressButton(manager, 'New import');
    await chooseImportFile(manager, await createWorkbookFile({ Stock: [STOCK_HEADERS, ...rows] }));
    await pressButton(manager, 'Next');
    await selectOption(manager, 'Form template', 'Shelf count');
    await pressButton(manager, 'Next');
    await pressButton(manager, 'Generate');
    await expect(getText(manager, '8 tasks created')).toBeVisible();
  });

  await test.step('the colleague gets the tasks without a reload, and must answer to submit', async () => {
    await getRow(staff, 'Item 1').click();
    await pressButton(staff, 'Submit');
    await expect(staff.getByRole('alert')).toHaveText('This field is required');
    await fillField(staff, 'Units on shelf', '5');
    await pressButton(staff, 'Submit');
  });

  await test.step('the manager returns the task', async () => {
    await pressButton(manager, 'Open import batch');
    await pressButton(manager, 'Tasks');
    await getRow(manager, 'Item 1').click();
    await pressButton(manager, 'Return');
    await fillField(manager, 'Comment', 'Photo missing');
    await pressButton(getDialog(manager), 'Return');
    await expect(getTaskDetail(staff).getByRole('status')).toContainText('Photo missing');
  });

  await test.step('the second attempt is accepted, and the history shows each step', async () => {
    await pressButton(staff, 'Submit');
    await pressButton(manager, 'Accept');
    await expect(staff.getByRole('listitem')).toContainText([
      'Created by Maria',
      'Submitted by Ana',
      'Returned by Maria',
      'Submitted by Ana',
      'Accepted by Maria',
    ]);
  });
});
