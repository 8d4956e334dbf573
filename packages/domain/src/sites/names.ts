const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Orders "Shop 2" before "Shop 10". */
export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}
