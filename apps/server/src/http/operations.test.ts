import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { createHttpClient } from '../../test/http';

test('the health check needs no token', async ({ server }) => {
  expect((await createHttpClient(server.url).get('/health')).status).toBe(200);
});

test('the OpenAPI document is generated from the route schemas', async ({ server }) => {
  const { body } = await createHttpClient(server.url).get('/openapi.json');
  const { schema } = body.paths['/orgs/{orgId}/tasks'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['title', 'assigneeId', 'dueAt']);
});

test('an unknown route answers with a problem', async ({ server }) => {
  const response = await createHttpClient(server.url).get('/unknown');
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'unknown-route' });
});
