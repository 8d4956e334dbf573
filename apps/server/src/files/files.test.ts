import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createImage, uploadPhoto } from '../../test/photos';

const test = serverTest.extend({
  submitPhoto: async ({ shop, ana }, use) => {
    const template = await shop.createTemplate([{ id: 'shelf', label: 'Shelf', type: 'photo' }]);
    const task = await shop.createTask(ana, { templateId: template.id });
    await use((path) => ana.post(`/tasks/${task.id}/submit`, { values: { shelf: [path] } }));
  },
});

test('a photo is turned upright and loses its location', async ({ ana }) => {
  const image = createImage(40, 20).withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  const { path } = await requireSuccess(
    uploadPhoto(ana, await image.withMetadata({ orientation: 6 }).jpeg().toBuffer()),
  );

  const { width, height, exif } = await sharp((await ana.root.get(path)).body).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test.for(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'refuses the content %j',
  async (content, { ana }) => {
    expect((await uploadPhoto(ana, Buffer.from(content))).body).toMatchObject({ status: 422, code: 'not-an-image' });
  },
);

test('a thumbnail is a small square', async ({ ana }) => {
  const { path } = await requireSuccess(uploadPhoto(ana, await createImage(1600, 900).jpeg().toBuffer()));
  const { body } = await ana.root.get(`${path}?size=thumbnail`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 240, height: 240 });
});

test('refuses more than 10 MB', async ({ ana }) => {
  expect((await uploadPhoto(ana, Buffer.alloc(10 * 1024 * 1024 + 1))).body.code).toBe('file-too-large');
});

test('refuses more than 50 megapixels', async ({ ana }) => {
  const content = await createImage(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer();
  expect((await uploadPhoto(ana, content)).body.code).toBe('image-too-large');
});

test('uploading an id again keeps the first content', async ({ ana }) => {
  const id = randomUUID();
  await uploadPhoto(ana, await createImage(10, 10).png().toBuffer(), { id });
  const { path } = await requireSuccess(uploadPhoto(ana, await createImage(30, 30).png().toBuffer(), { id }));
  expect((await sharp((await ana.root.get(path)).body).metadata()).width).toBe(10);
});

test('a photo is served only to those who see its task', async ({ shop, ana, submitPhoto }) => {
  const ben = await shop.addMember('Ben');
  const { path } = await requireSuccess(uploadPhoto(ana));
  expect((await shop.manager.root.get(path)).status).toBe(404);

  await submitPhoto(path);
  expect((await shop.manager.root.get(path)).status).toBe(200);
  expect((await ben.root.get(path)).status).toBe(404);
});

test('a submission cannot cite somebody else’s file', async ({ shop, submitPhoto }) => {
  const { path } = await requireSuccess(uploadPhoto(shop.manager));
  expect((await submitPhoto(path)).body.code).toBe('photo-not-uploaded');
});
