import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';

test('concurrent edits of one task each extend the history that the previous one left', async ({ shop, ana }) => {
  const task = await shop.createTask(ana);
  const editedTasks = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((index) =>
      requireSuccess(shop.manager.patch(`/tasks/${task.id}`, { title: `Edit ${index}` })),
    ),
  );
  expect(editedTasks.map(({ history }) => history.length).sort()).toEqual([2, 3, 4, 5, 6, 7]);
});
