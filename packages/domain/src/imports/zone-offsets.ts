const NUMERIC_OFFSET = /^(?:utc|gmt)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;
const MAX_REGIONAL_DIFFERENCE_HOURS = 4;

const ABBREVIATIONS_BY_OFFSET_HOURS: [number, string[]][] = [
  [-10, ['hst']],
  [-9, ['akst']],
  [-8, ['akdt', 'pst']],
  [-7, ['pdt', 'mst']],
  [-6, ['mdt', 'cst']],
  [-5, ['cdt', 'est']],
  [-4, ['edt', 'ast']],
  [-3, ['adt']],
  [0, ['z', 'utc', 'gmt', 'wet']],
  [1, ['bst', 'ist', 'west', 'cet']],
  [2, ['cest', 'eet', 'ist', 'sast']],
  [3, ['eest', 'ast']],
  [5.5, ['ist']],
  [8, ['awst', 'cst', 'hkt', 'sgt']],
  [9, ['jst', 'kst']],
  [9.5, ['acst']],
  [10, ['aest']],
  [10.5, ['acdt']],
  [11, ['aedt']],
  [12, ['nzst']],
  [13, ['nzdt']],
];

/**
 * Returns the UTC offset in hours of `zone`, such as `-0500` or `edt`.
 * An abbreviation with several meanings, such as `cst`, is accepted only near the local offset.
 */
export function findOffsetHours(zone: string, getLocalOffsetHours: () => number): number | undefined {
  const [, sign, hours, minutes = '0'] = NUMERIC_OFFSET.exec(zone) ?? [];
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) + Number(minutes) / 60);

  const offsets = ABBREVIATIONS_BY_OFFSET_HOURS.filter(([, names]) => names.includes(zone)).map(([offset]) => offset);
  if (offsets.length <= 1) return offsets[0];
  const localOffset = getLocalOffsetHours();
  if (offsets.includes(localOffset)) return localOffset;
  const regionalOffsets = offsets.filter((offset) => Math.abs(offset - localOffset) <= MAX_REGIONAL_DIFFERENCE_HOURS);
  return regionalOffsets.length === 1 ? regionalOffsets[0] : undefined;
}
