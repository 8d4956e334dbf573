import { expect, test } from 'vitest';
import { readSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://db.example.com/tasks',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'tasks@example.com',
  APP_SECRET: 'x'.repeat(32),
  FILES_DIR: 'files',
  PUBLIC_URL: 'https://tasks.example.com/',
};

test('applies defaults to the optional settings', () => {
  expect(readSettings(environment)).toMatchObject({ PORT: 3000, RATE_LIMIT_PER_MINUTE: 600, CORS_ORIGINS: [] });
});

test.each(Object.keys(environment))('names a missing %s', (name) => {
  expect(() => readSettings({ ...environment, [name]: '' })).toThrow(`Set ${name} to`);
});

test.each([
  ['PUBLIC_URL', 'http://tasks.example.com'],
  ['PUBLIC_URL', 'tasks'],
  ['APP_SECRET', 'short'],
  ['PORT', 'eighty'],
])('refuses %s=%s', (name, value) => {
  expect(() => readSettings({ ...environment, [name]: value })).toThrow(`Set ${name} to`);
});
