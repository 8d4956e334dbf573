import { expect, test } from 'vitest';
import { parseAddressList } from './address-list';

test.each([
  'ana@example.com ben@example.com',
  'Ana\tANA@example.com\r\nBen\tben@example.com\r\n',
  '"Diaz, Ana" <ana@example.com>; Ben <ben@example.com>, ana@example.com',
])('reads two addresses from %j', (text) => {
  expect(parseAddressList(text)).toEqual({ addresses: ['ana@example.com', 'ben@example.com'], invalidEntries: [] });
});

test('reports entries without a valid address', () => {
  expect(parseAddressList('ana.example.com, ben@').invalidEntries).toEqual(['ana.example.com', 'ben@']);
});
