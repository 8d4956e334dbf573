import JSZip from 'jszip';

export function writeZip(
  contentsByPath: Record<string, string | Uint8Array>,
  compression: 'DEFLATE' | 'STORE' = 'DEFLATE',
) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, content, { date: new Date('2020-01-01'), createFolders: false });
  }
  return zip.generateAsync({ type: 'nodebuffer', compression, compressionOptions: { level: 1 } });
}

/** Each relationship is `[type, target]`. Their ids are `r0`, `r1` and so on. */
export function buildRelationships(
  relationships: string[][],
  namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships',
) {
  const elements = relationships.map(
    ([type, target], index) => `<Relationship Id="r${index}" Type="${namespace}/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

/** The parts of a one-sheet workbook, for XML that exceljs does not write. A cell with `s="1"` has `formatCode`. */
export function buildWorkbookParts(
  rowsXml: string,
  { sharedStringsXml = '', formatCode = 'General', date1904 = 'false' } = {},
) {
  return {
    '_rels/.rels': buildRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': buildRelationships([
      ['worksheet', 'sheet.xml'],
      ['sharedStrings', 'strings.xml'],
      ['styles', 'styles.xml'],
    ]),
    'xl/workbook.xml': `<workbook><workbookPr date1904="${date1904}"/><sheets><sheet name="Stock" r:id="r0"/></sheets></workbook>`,
    'xl/sheet.xml': `<worksheet><dimension ref="A1"/><sheetData>${rowsXml}</sheetData></worksheet>`,
    'xl/strings.xml': `<sst>${sharedStringsXml}</sst>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts><numFmt numFmtId="164" formatCode='${formatCode}'/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>
    </styleSheet>`,
  };
}
