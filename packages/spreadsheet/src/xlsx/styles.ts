import { getFormatFromId, isDateFormat, isValidFormat } from 'numfmt';
import type { Archive } from './archive';
import { parseXmlPart } from './xml';

const MAX_BUILT_IN_FORMAT_ID = 81;
const FORMAT_LITERAL = /"[^"]*"|\\./g;
const DIGIT_MASK = /^0[ -]*0[0 -]*$/;

export interface CellStyle {
  isDate: boolean;
  /** A format such as `000000` or `"SKU-"0000`. */
  paddingFormat?: string;
}

function describeFormat(formatCode: string): CellStyle {
  if (!isValidFormat(formatCode)) return { isDate: false };
  const isPadding = DIGIT_MASK.test(formatCode.replace(FORMAT_LITERAL, ''));
  return { isDate: isDateFormat(formatCode), paddingFormat: isPadding ? formatCode : undefined };
}

function getBuiltInFormat(formatId: number): string {
  return formatId > 0 && formatId <= MAX_BUILT_IN_FORMAT_ID ? getFormatFromId(formatId) : 'General';
}

/** Returns the styles, indexed as a cell's `s` attribute refers to them. */
export async function readStyles(archive: Archive, path: string): Promise<CellStyle[]> {
  const customFormats = new Map<number, string | undefined>();
  const formatIds: number[] = [];
  // `numFmt` and `xf` also occur in conditional and named styles, which cells do not refer to.
  let section: string | undefined;
  await parseXmlPart(archive, path, {
    onOpen: (name, { numFmtId = '0', formatCode }) => {
      if (name === 'numFmts' || name === 'cellXfs') section = name;
      else if (name === 'numFmt' && section === 'numFmts') customFormats.set(Number(numFmtId), formatCode);
      else if (name === 'xf' && section === 'cellXfs') formatIds.push(Number(numFmtId));
    },
    onClose: (name) => {
      if (name === section) section = undefined;
    },
  });
  return formatIds.map((formatId) => describeFormat(customFormats.get(formatId) ?? getBuiltInFormat(formatId)));
}
