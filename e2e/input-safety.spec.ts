import {
  fillField,
  getButton,
  getDialog,
  getField,
  getRow,
  getText,
  pressButton,
  selectOptions,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('the browser’s Back asks before it discards a form', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Count oat milk');
  await getField(page, 'Description').click();

  // A cancelled navigation never settles this promise.
  page.goBack().catch(() => {});
  await (await page.waitForEvent('dialog')).dismiss();
  await expect(getField(page, 'Title')).toHaveValue('Count oat milk');
});

test('a comment survives Escape and turning a small tablet', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana);
  await ana.post(`/tasks/${task.id}/submit`);
  const page = await openApp(shop.manager, '/?tab=created', { viewport: { width: 1133, height: 744 } });
  await getRow(page, task.title).click();
  await pressButton(page, 'Return');
  await fillField(page, 'Comment', 'Photo missing');

  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 744, height: 1133 });
  await expect(getText(page, 'Back to the list')).toBeVisible();
  await expect(getField(page, 'Comment')).toHaveValue('Photo missing');
});

test('a tap that follows Submit at once does not accept the task', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, `/tasks/${(await shop.createTask(shop.manager)).id}`);
  const { x, y } = await getButton(page, 'Submit').boundingBox();
  // Checked in the page as Accept appears, so that a slow machine cannot outlast the guard.
  const observation = await page.evaluateHandle(
    ([left, top]) => ({
      isAcceptReachable: new Promise((resolve) => {
        new MutationObserver(() => {
          const button = [...document.querySelectorAll('button')].find(({ textContent }) => textContent === 'Accept');
          if (button) resolve(button.contains(document.elementFromPoint(left, top)));
        }).observe(document.body, { childList: true, subtree: true });
      }),
    }),
    [x + 20, y + 20],
  );
  await pressButton(page, 'Submit');
  expect(await observation.evaluate(({ isAcceptReachable }) => isAcceptReachable)).toBe(false);
});

test('answers stay in view when the task is reassigned during typing', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana, { templateId: (await shop.createTemplate()).id });
  const page = await openApp(ana, `/tasks/${task.id}`);
  await fillField(page, 'Units on shelf', '77');
  await shop.manager.patch(`/tasks/${task.id}`, { assigneeId: shop.manager.id });

  await expect(getText(page, 'Your unsent answers')).toBeVisible();
  await expect(getText(page, '77')).toBeVisible();
});

test('a refused new task is corrected without retyping it', async ({ shop, ana, openApp }) => {
  const page = await openApp(shop.manager, '/tasks/new');
  await fillField(page, 'Title', 'Count oat milk');
  await selectOptions(page, 'Assignee', ['Ana']);
  await page.route('**/tasks', (route) =>
    shop.manager.patch(`/members/${ana.id}`, { active: false }).then(() => route.continue()),
  );
  await pressButton(page, 'Save');

  await pressButton(page, 'Edit and save again');
  await selectOptions(page, 'Assignee', ['Maria']);
  await pressButton(page, 'Save');
  await expect
    .poll(async () => (await shop.manager.get('/tasks')).body.items)
    .toMatchObject([{ title: 'Count oat milk', assigneeId: shop.manager.id, groupId: null }]);
});

test('12 typed under AM is midnight', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, '/tasks/new', { locale: 'en-US' });
  await pressButton(page, /^Due time:/);
  await pressButton(page, 'AM');
  await getDialog(page).getByRole('textbox').first().fill('12');
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Due time: 12:00\sAM/)).toBeVisible();
});
