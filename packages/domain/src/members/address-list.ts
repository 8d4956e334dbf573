import { emailSchema } from '../primitives';

export interface AddressList {
  addresses: string[];
  /** The entries that hold no valid address, as written. */
  invalidEntries: string[];
}

/** Reads addresses pasted from a spreadsheet or a mail program, ignoring the names beside them. */
export function parseAddressList(text: string): AddressList {
  const addresses = new Set<string>();
  const invalidEntries: string[] = [];
  // A quoted name may contain a comma.
  const entries = text.replace(/"[^"@]*"/g, '').split(/[\r\n,;]/);
  for (const entry of entries.map((untrimmedEntry) => untrimmedEntry.trim()).filter(Boolean)) {
    for (const candidate of entry.match(/[^\s<>"]*@[^\s<>"]*/g) ?? [entry]) {
      const result = emailSchema.safeParse(candidate);
      if (result.success) addresses.add(result.data);
      else invalidEntries.push(candidate);
    }
  }
  return { addresses: [...addresses], invalidEntries };
}
