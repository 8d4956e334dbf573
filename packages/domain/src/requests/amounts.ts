import { z } from 'zod';

const MAX_INTEGER_DIGITS = 10;
const FRACTION_DIGITS = 2;
const SIGNED_DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const INVALID_AMOUNT_MESSAGE = 'Enter the amount as a number, without thousands separators';

function splitAmount(text: string): { integerPart: string; fractionPart: string } {
  const [integerPart = '', fractionPart = ''] = text.split('.');
  return { integerPart: integerPart.replace(/^\+?0*/, '') || '0', fractionPart };
}

/** Positive money as decimal text, normalised to two places. It is never converted to a float, so it stays exact. */
export const amountSchema = z
  .string('Send the amount as text, such as "12.50"')
  .trim()
  .regex(SIGNED_DECIMAL, { error: INVALID_AMOUNT_MESSAGE, abort: true })
  .refine((text) => !text.startsWith('-') && /[1-9]/.test(text), 'Enter an amount greater than 0')
  .refine(
    (text) => splitAmount(text).fractionPart.length <= FRACTION_DIGITS,
    `Use at most ${FRACTION_DIGITS} decimal places`,
  )
  .refine((text) => splitAmount(text).integerPart.length <= MAX_INTEGER_DIGITS, 'This amount is too large')
  .overwrite((text) => {
    const { integerPart, fractionPart } = splitAmount(text);
    return `${integerPart}.${fractionPart.padEnd(FRACTION_DIGITS, '0')}`;
  });
