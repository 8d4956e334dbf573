import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFiniteNumber, parseIndex } from './numbers';

const literalArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'0123456789'), maxLength: 25, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...'019.-+E /:') }),
  fc.double().map(String),
  fc.constant('9'.repeat(400)),
);

test('parseIndex equals Number of the text from startIndex', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'A', 'XFD'), literalArbitrary, (prefix, literal) => {
      expect(parseIndex(prefix + literal, prefix.length)).toBe(Number(literal));
    }),
    { numRuns: 2000 },
  );
});

test('isFiniteNumber agrees with converting the literal', () => {
  fc.assert(
    fc.property(literalArbitrary, (literal) => {
      expect(isFiniteNumber(literal)).toBe(Number.isFinite(Number(literal)));
    }),
    { numRuns: 2000 },
  );
});
