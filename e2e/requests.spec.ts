import { DAY_MS } from '@trm/domain/durations';
import { requireSuccess } from '@trm/server/test/http';
import { createImage } from '@trm/server/test/photos';
import { createApprovedLeave, getRequestType, postLeave, postPettyCash, setApprovers } from '@trm/server/test/requests';
import { COUNT_FIELD } from '@trm/server/test/shop';
import {
  addPhoto,
  fillField,
  getButton,
  getCalendarDay,
  getDialog,
  getField,
  getRow,
  getTaskDetail,
  getText,
  openDestination,
  openSetting,
  openTab,
  pressButton,
  selectOption,
  selectOptions,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const AMOUNT_LABEL = 'Amount (GBP)';

const getRequestDetail = (page) => page.getByRole('region', { name: 'Request', exact: true });
const getTab = (page, name: string) => page.getByRole('tab', { name });
const chooseType = (page, name: string) => page.getByRole('radio', { name }).click();
const listRequests = async (member) => (await member.get('/requests')).body.items;

async function pickDate(page, fieldLabel: string, calendarDate: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await getCalendarDay(page, calendarDate).click();
}

test('acceptance check 10: petty cash of 0 is refused, and 12.50 is approved', async ({ shop, ana, openApp }) => {
  const manager = await openApp(shop.manager, '/?tab=approvals');
  const staff = await openApp(ana);
  await openTab(staff, 'Requests');
  await expect(getTab(staff, 'Approvals')).toBeHidden();
  await pressButton(staff, 'New request');
  await chooseType(staff, 'Petty cash');
  await fillField(staff, AMOUNT_LABEL, '0');
  await fillField(staff, 'Purpose', 'Till rolls');
  await pressButton(staff, 'Submit');
  await expect(staff.getByRole('alert')).toHaveText('Enter an amount greater than 0');
  await checkScreen(staff, 'request-new');

  await fillField(staff, AMOUNT_LABEL, '12.50');
  await pressButton(staff, 'Submit');
  await expect(getText(getRequestDetail(staff), 'Waiting for Maria')).toBeVisible();

  await expect(getTab(manager, 'Approvals')).toHaveText('Approvals1');
  await getRow(manager, 'Ana: Petty cash · £12.50').click();
  await pressButton(manager, 'Approve');
  await expect(getTab(manager, 'Approvals')).toHaveText('Approvals0');

  await expect(getText(getRequestDetail(staff), 'Approved')).toBeVisible();
  await openDestination(staff, 'Inbox');
  await expect(getRow(staff, 'Maria approved your request')).toContainText('Petty cash, 12.50 GBP');
});

test('acceptance check 11: leave that ends before it starts cannot be submitted', async ({ ana, openApp }) => {
  const [endDate, startDate] = ['2040-03-10', '2040-03-11'];
  const page = await openApp(ana, '/requests/new', { timezoneId: 'Pacific/Auckland' });
  await page.clock.setSystemTime('2040-03-05T12:00:00Z');
  await chooseType(page, 'Leave');
  await pickDate(page, 'Start date', startDate);
  await pickDate(page, 'End date', endDate);
  await pressButton(page, 'Submit');
  await expect(page.getByRole('alert')).toHaveText('The end date can’t be before the start date');
  await checkScreen(page, 'request-leave-dates');

  await pickDate(page, 'End date', startDate);
  await pressButton(page, 'Submit');
  await expect.poll(() => listRequests(ana)).toMatchObject([{ startDate, endDate: startDate }]);
});

test('an approver sees who else is off and what falls due, and rejects with a comment', async ({
  shop,
  ana,
  openApp,
}) => {
  await createApprovedLeave(shop, await shop.addMember('Ben'), '2140-03-07', '2140-03-09');
  await shop.createTask(ana, { dueAt: '2140-03-06T12:00:00Z' });
  await requireSuccess(postLeave(ana, '2140-03-05', '2140-03-07'));
  await requireSuccess(postPettyCash(ana));
  const page = await openApp(shop.manager, '/?tab=approvals', { timezoneId: 'America/Los_Angeles' });
  await getRow(page, 'Ana: Leave').click();
  await expect(getRequestDetail(page)).toContainText(/5 Mar 2140 to .* 7 Mar 2140/);
  await expect(getText(page, 'Ana has 1 task due.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Also off' })).toContainText(/Ben: .* 7 Mar 2140 to .* 9 Mar 2140/);
  await checkScreen(page, 'request-approval');

  await pressButton(page, 'Reject');
  await pressButton(getDialog(page), 'Reject');
  await expect(page.getByRole('alert')).toHaveText('Say why you are rejecting it');
  await fillField(page, 'Comment', 'Ben is off then');
  await pressButton(getDialog(page), 'Reject');
  await expect(page.getByRole('listitem').last()).toContainText('Rejected by MariaBen is off then');
});

test('a sole admin is told why their request waits, and withdraws it', async ({ shop, openApp }) => {
  await requireSuccess(postPettyCash(shop.manager));
  const page = await openApp(shop.manager, '/?tab=requests');
  await expect(getTab(page, 'Requests')).toHaveText('Requests1');
  await getRow(page, 'Petty cash').click();
  await expect(getText(page, 'Nobody can decide their own request')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();

  await pressButton(page, 'Withdraw');
  await pressButton(getDialog(page), 'Withdraw');
  await expect(getTab(page, 'Requests')).toHaveText('Requests0');
  await expect.poll(() => listRequests(shop.manager)).toMatchObject([{ status: 'withdrawn' }]);
});

test('an admin reaches and decides a request that waits for somebody else', async ({ shop, ana, openApp }) => {
  await setApprovers(shop, 'Petty cash', [await shop.addMember('Priya', ['approver'])]);
  await requireSuccess(postPettyCash(ana));
  const page = await openApp(shop.manager, '/?tab=approvals');
  await pressButton(page, 'All requests');
  await getRow(page, 'Waiting for Priya').click();
  await checkScreen(page, 'requests-all');
  await pressButton(page, 'Approve');
  await expect(getText(page, 'Approved by Maria')).toBeVisible();
  await expect(getText(page, 'No requests here')).toBeVisible();
});

test('filters cover cached requests and older ones from the server', async ({ server, shop, ana, openApp }) => {
  server.clock.advanceBy(-60 * DAY_MS);
  const { id } = await requireSuccess(postPettyCash(ana, { values: { purpose: 'Stamps' } }));
  await requireSuccess(shop.manager.post(`/requests/${id}/approve`));
  server.clock.reset();
  await requireSuccess(postPettyCash(ana));
  const page = await openApp(ana, '/?tab=requests');
  const rows = getRow(page, 'Petty cash');
  await expect(rows).toHaveText([/Till rolls/, /Stamps/]);

  await fillField(page, 'Search requests', 'stamps');
  await expect(rows).toHaveText([/Stamps/]);
  await selectOption(page, 'Status', 'Pending');
  await pressButton(page, 'Clear filters');
  await selectOption(page, 'Date', 'Last 7 days');
  await expect(rows).toHaveText([/Till rolls/]);
});

test('a draft survives a restart, and is sent offline on the form version that was filled in', async ({
  shop,
  ana,
  openApp,
}) => {
  const page = await openApp(ana, '/requests/new', { locale: 'de-DE' });
  await chooseType(page, 'Petty cash');
  await fillField(page, AMOUNT_LABEL, '1,10');
  await fillField(page, 'Purpose', 'Milk');
  await page.reload();
  await expect(getField(page, AMOUNT_LABEL)).toHaveValue('1,10');

  await page.context().setOffline(true);
  await addPhoto(page, 'Receipt', await createImage().png().toBuffer());
  await expect(getButton(page, 'View Receipt, photo 1')).toBeVisible();
  await pressButton(page, 'Submit');
  await expect(getText(getRequestDetail(page), 'Waiting to send')).toBeVisible();
  const { templateId } = await getRequestType(ana, 'Petty cash');
  await requireSuccess(shop.manager.put(`/templates/${templateId}`, { name: 'Revised', fields: [COUNT_FIELD] }));

  await page.context().setOffline(false);
  await expect
    .poll(() => listRequests(ana))
    .toMatchObject([
      {
        amount: '1.10',
        templateVersion: 1,
        response: { values: { purpose: 'Milk' }, photoRefs: [expect.any(String)] },
      },
    ]);
});

test('a refused request keeps what was typed, and can be corrected', async ({ shop, ana, openApp }) => {
  const { id: typeId } = await getRequestType(ana, 'Petty cash');
  const setArchived = (archived: boolean) =>
    requireSuccess(shop.manager.patch(`/requestTypes/${typeId}`, { archived }));
  const page = await openApp(ana, '/?tab=requests');
  await pressButton(page, 'New request');
  await chooseType(page, 'Petty cash');
  await fillField(page, AMOUNT_LABEL, '19.99');
  await fillField(page, 'Purpose', 'Gloves');
  await page.context().setOffline(true);
  await pressButton(page, 'Submit');
  await pressButton(getRequestDetail(page), 'Back');
  await setArchived(true);
  await page.context().setOffline(false);

  await getRow(page, 'Petty cash · £19.99 Not sent').click();
  await expect(getRequestDetail(page).getByRole('alert')).toContainText('This request type is archived');
  await expect(getField(page, AMOUNT_LABEL)).toHaveValue('19.99');
  await checkScreen(page, 'request-refused');

  await setArchived(false);
  await fillField(page, AMOUNT_LABEL, '0.07');
  await pressButton(page, 'Submit');
  await expect
    .poll(() => listRequests(ana))
    .toMatchObject([{ amount: '0.07', response: { values: { purpose: 'Gloves' } } }]);
  await expect(getText(page, 'Not sent')).toBeHidden();
});

test('a task due during its assignee’s leave is marked until it is reassigned', async ({ shop, ana, openApp }) => {
  await shop.createTask(ana, { dueAt: '2140-03-06T12:00:00Z' });
  await createApprovedLeave(shop, ana, '2140-03-05', '2140-03-07');
  const page = await openApp(shop.manager, '/?tab=created');
  await getRow(page, 'Assignee on leave').click();
  await checkScreen(page, 'task-during-leave');
  await pressButton(getTaskDetail(page), 'Reassign');

  await selectOption(page, 'Assignee', 'Ana');
  await expect(getDialog(page).getByRole('status')).toHaveText(
    /^On leave on the due dateAna: .* 5 Mar 2140 to .* 7 Mar 2140$/,
  );
  await selectOption(page, 'Assignee', 'Maria');
  await expect(getDialog(page).getByRole('status')).toBeHidden();
  await pressButton(getDialog(page), 'Reassign');
  await expect(getText(page, 'Assignee on leave')).toHaveCount(0);
});

test('a new task warns of an assignee who is on leave on its due date', async ({ shop, ana, openApp }) => {
  await createApprovedLeave(shop, ana, '2020-01-01', '2140-03-07');
  const page = await openApp(shop.manager, '/tasks/new');
  await selectOptions(page, 'Assignee', ['Ana', 'Maria']);
  await expect(getText(page, /^Ana: .* 1 Jan 2020 to .* 7 Mar 2140$/)).toBeVisible();
});

test('an admin adds a request type with ordered approvers', async ({ shop, openApp }) => {
  const priya = await shop.addMember('Priya', ['approver']);
  const page = await openApp(shop.manager);
  await openSetting(page, 'Request types');
  await pressButton(page, 'New request type');
  await fillField(page, 'Name', 'Sick leave');
  await selectOption(page, 'Form', 'Leave request');
  await page.getByRole('checkbox', { name: 'Counts as leave' }).click();
  for (const name of ['Maria', 'Priya']) {
    await pressButton(page, 'Add approver');
    await getDialog(page).getByRole('radio', { name }).click();
  }
  await pressButton(page, 'Move Priya up');
  await checkScreen(page, 'request-type');
  await pressButton(page, 'Save');

  await expect(getRow(page, 'Sick leave')).toContainText('Goes to Priya, else Maria');
  expect(await getRequestType(priya, 'Sick leave')).toMatchObject({ isLeave: true, hasDateRange: true });
});

test('an archived request type is no longer offered', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, '/settings/request-types');
  await getRow(page, 'Action approval').click();
  await pressButton(page, 'Archive');
  await pressButton(getDialog(page), 'Archive');
  await expect(getDialog(page)).toBeHidden();
  await pressButton(page, 'Back');
  await checkScreen(page, 'request-types');

  await page.goto('/requests/new');
  await expect(page.getByRole('radio')).toHaveText(['Leave', 'Petty cash']);
});
