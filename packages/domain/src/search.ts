const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // A search folds thousands of texts, and normalising is the slow part.
  if (!NON_ASCII_CHARACTER.test(text)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(COMBINING_ACCENTS, '').replaceAll('ς', 'σ').normalize('NFC');
}

/** Tests whether a text contains `search`, ignoring case and accents as the server's `fold_text` does in SQL. */
export function createTextMatcher(search: string): (text: string) => boolean {
  const foldedSearch = foldText(search);
  return (text) => foldText(text).includes(foldedSearch);
}
