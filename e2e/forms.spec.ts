import { createImage } from '@trm/server/test/photos';
import sharp from 'sharp';
import {
  addPhoto,
  chooseFiles,
  fillField,
  getButton,
  getDialog,
  getField,
  getRow,
  getText,
  openSetting,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const createFields = (type: string, labels: string[]) =>
  labels.map((label, index) => ({ id: `f${index}`, label, type, mandatory: true }));

async function addField(page, typeLabel: string, label: string) {
  await pressButton(page.getByRole('group', { name: 'Add a field' }), typeLabel);
  await expect(getField(page, 'Label')).toHaveValue('');
  await fillField(page, 'Label', label);
}

async function getSavedFields(shop, templateName: string) {
  return (await shop.manager.get('/templates')).body.items.find(({ name }) => name === templateName).fields;
}

test('a template with every field type is built, previewed and saved', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await openSetting(page, 'Templates');
  await pressButton(page, 'New template');
  await fillField(page, 'Template name', 'Delivery');
  for (const type of ['Text', 'Date', 'Yes/no', 'Photo']) await addField(page, type, `${type} question`);
  for (const type of ['Single choice', 'Multi choice']) {
    await addField(page, type, `${type} question`);
    await fillField(page, 'Options', 'Good\nDamaged\n');
  }
  await addField(page, 'Number', 'Crates');
  await page.getByRole('checkbox', { name: 'Mandatory' }).click();
  await fillField(page, 'Minimum', '0');

  await expect(getText(page.getByRole('region', { name: 'Preview' }), '0 or more')).toBeVisible();
  await checkScreen(page, 'form-builder');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Delivery')).toContainText('7 fields');
  await checkScreen(page, 'templates');
  expect((await getSavedFields(shop, 'Delivery')).slice(-2)).toMatchObject([
    { type: 'multi_choice', options: ['Good', 'Damaged'] },
    { type: 'number', label: 'Crates', mandatory: true, min: 0, max: null },
  ]);
});

test('the builder refuses a minimum above the maximum', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, '/settings/templates/new');
  await pressButton(page, 'Stock count');
  await pressButton(page, /^Units on the shelf/);
  await fillField(page, 'Maximum', '-1');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The minimum is above the maximum');
});

test('fields are reordered by button and by drag', async ({ shop, openApp }) => {
  const template = await shop.createTemplate(createFields('text', ['A', 'B', 'C']));
  const page = await openApp(shop.manager, `/settings/templates/${template.id}`);
  const getHandle = (label: string) => page.getByRole('img', { name: `Drag ${label}` });
  const getHandleTop = async (label: string) => (await getHandle(label).boundingBox()).y;
  const previewLabels = getText(page.getByRole('region', { name: 'Preview' }), /^[ABC]$/);

  await pressButton(page, 'Move A down');
  await expect(previewLabels).toHaveText(['B', 'A', 'C']);

  await expect.poll(async () => (await getHandleTop('A')) - (await getHandleTop('B'))).toBeGreaterThan(60);
  const { x, y } = await getHandle('C').boundingBox();
  // The list ignores a drag while it is still animating, so the whole gesture is retried.
  await expect(async () => {
    await page.mouse.up();
    await getHandle('B').hover();
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 50, { steps: 20 });
    await expect.poll(() => getHandleTop('C'), { timeout: 3000 }).toBeLessThan(y - 60);
  }).toPass();
  await page.mouse.up();
  await expect(previewLabels).toHaveText(['A', 'C', 'B']);
});

test('acceptance check 5: an existing task keeps its fields after the template is edited', async ({
  shop,
  ana,
  openApp,
}) => {
  const template = await shop.createTemplate();
  const task = await shop.createTask(ana, { templateId: template.id });
  const manager = await openApp(shop.manager, '/settings/templates');
  await getRow(manager, 'Stock count').click();
  await pressButton(manager, /^Units on shelf/);
  await fillField(manager, 'Label', 'Cases on shelf');
  await pressButton(manager, 'Save');
  await expect(getRow(manager, 'Stock count')).toContainText('Version 2');

  const staff = await openApp(ana, `/tasks/${task.id}`);
  await expect(getField(staff, 'Units on shelf')).toBeVisible();
  await expect(getField(staff, 'Cases on shelf')).toBeHidden();
});

test('a blocked Submit marks every invalid field and scrolls to the first', async ({ shop, ana, openApp }) => {
  const template = await shop.createTemplate(
    createFields(
      'number',
      Array.from({ length: 15 }, (_, index) => `Aisle ${index + 1}`),
    ),
  );
  const page = await openApp(ana, `/tasks/${(await shop.createTask(ana, { templateId: template.id })).id}`);
  await fillField(page, 'Aisle 15', '1');
  await expect(getField(page, 'Aisle 1')).not.toBeInViewport();
  await pressButton(page, 'Submit');

  await expect(page.getByRole('alert')).toHaveCount(14);
  await expect(getField(page, 'Aisle 1')).toBeInViewport();
});

test('a number field takes the device’s decimal mark', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana, { templateId: (await shop.createTemplate()).id });
  const page = await openApp(ana, `/tasks/${task.id}`, { locale: 'de-DE' });
  await fillField(page, 'Units on shelf', '12,5');
  await pressButton(page, 'Submit');
  await expect.poll(async () => (await ana.get('/responses')).body.items).toMatchObject([{ values: { count: 12.5 } }]);
});

test('a photo whose upload failed is retried, submitted and viewed by the reviewer', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana, {
    templateId: (await shop.createTemplate(createFields('photo', ['Shelf']))).id,
  });
  const staff = await openApp(ana, `/tasks/${task.id}`);
  await staff.route('**/files', (route) => route.abort(), { times: 1 });
  await addPhoto(staff, 'Shelf', await createImage(2000, 1000).png().toBuffer());
  await pressButton(staff, 'Retry');
  await expect(getText(staff, 'Uploaded')).toBeVisible();
  await checkScreen(staff, 'task-photo');
  await pressButton(staff, 'Submit');
  await expect(getButton(staff, 'Submit')).toBeHidden();

  const manager = await openApp(shop.manager, `/tasks/${task.id}`);
  await pressButton(manager, 'View Shelf, photo 1');
  await expect(getDialog(manager).locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await checkScreen(manager, 'photo-viewer');
});

test('a photo that the camera stored sideways is shrunk upright', async ({ shop, ana, openApp }) => {
  const { id: templateId } = await shop.createTemplate(createFields('photo', ['Shelf']));
  const page = await openApp(ana, `/tasks/${(await shop.createTask(ana, { templateId })).id}`);
  const buffer = await createImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await chooseFiles(getButton(page, 'Choose photo'), [{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }]);

  const thumbnail = getButton(page, 'View Shelf, photo 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 800);
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 1600);
});

test('a transparent image is stored on white', async ({ shop, ana, openApp }) => {
  const { id: templateId } = await shop.createTemplate(createFields('photo', ['Shelf']));
  const page = await openApp(ana, `/tasks/${(await shop.createTask(ana, { templateId })).id}`);
  const image = sharp({ create: { width: 200, height: 200, channels: 4, background: 'transparent' } });
  await addPhoto(page, 'Shelf', await image.png().toBuffer());

  const thumbnail = getButton(page, 'View Shelf, photo 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 200);
  const pixel = await thumbnail.evaluate((element) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(element, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
  expect(pixel).toEqual([255, 255, 255, 255]);
});
