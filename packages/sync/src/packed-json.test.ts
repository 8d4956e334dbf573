import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packJson, unpackJson } from './packed-json';

test('any JSON value survives packing', () => {
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: 'binary' }), (value) => {
      expect(JSON.stringify(unpackJson(packJson(value)))).toBe(JSON.stringify(value));
    }),
  );
});

test('a repeated string or key is stored once', () => {
  const packedJson = packJson([{ status: 'open' }, { status: 'open' }]);
  expect(packedJson.match(/status|open/g)).toHaveLength(2);
});
