import { parseDateText } from './date-text';

const MAX_AMOUNT_LENGTH = 40;
const CURRENCY = /[$€£¥₹₱]|^[A-Z]{3}\s|\s[A-Z]{3}$/g;
const NUMBER = /^[-+−(\s]*\d[\d.,'\s]*[-%)]*$/;

/** Whether `text` is a quantity or an amount of money, such as `32`, `-$1,200.50` or `4,50 EUR`. */
export function isAmount(text: string): boolean {
  return text.length <= MAX_AMOUNT_LENGTH && NUMBER.test(text.trim().replace(CURRENCY, '')) && !parseDateText(text);
}

/** Whether `text` could name a column or an item: it is no amount, date or e-mail address. */
export function isLabel(text: string): boolean {
  return !isAmount(text) && !/\w@\w/.test(text) && !parseDateText(text);
}
