import type { Mapping } from '@trm/domain/imports/mapping';
import type { SourceRow } from '@trm/domain/imports/schemas';
import { HEADER_SEARCH_ROW_COUNT } from '@trm/domain/imports/table';
import { DEFAULT_LEGACY_ENCODING } from '@trm/spreadsheet/csv/encodings';
import type { Sheet } from '@trm/spreadsheet/types';
import type { ReactNode } from 'react';
import type { Option } from '../../../ui/choices';
import { SelectField } from '../../../ui/SelectField';
import { selectSheet, type Source } from './source';

const MAX_LISTED_CELLS = 8;

interface SourceFieldsProps {
  source: Source;
  knownMappings: readonly Mapping[];
  onChange: (source: Source) => void;
  onChangeEncoding: (encoding: string) => void;
}

function toSheetOption({ name, isHidden, rows }: Sheet): Option<string> {
  if (rows.length === 0) return { value: name, label: name, description: 'Empty' };
  return { value: name, label: name, description: isHidden ? 'Hidden' : undefined };
}

function toHeaderRowOption({ row, cells }: SourceRow): Option<number> {
  return { value: row, label: `Row ${row}`, description: cells.filter(Boolean).slice(0, MAX_LISTED_CELLS).join(' · ') };
}

export function SourceFields({ source, knownMappings, onChange, onChangeEncoding }: SourceFieldsProps): ReactNode {
  const { file, sheet, rows, headerRow } = source;
  const encodingSample = file.encodingSamples.find(
    ({ encoding }) => encoding === (file.encoding ?? DEFAULT_LEGACY_ENCODING),
  );
  const changeSheet = (sheetName: string): void =>
    onChange(selectSheet(file, file.sheets.find(({ name }) => name === sheetName) ?? sheet, knownMappings));
  return (
    <>
      {encodingSample && (
        <SelectField
          label="Text encoding"
          hint={`If the letters in this line look wrong, choose another: ${encodingSample.line}`}
          options={file.encodingSamples.map(({ encoding, label, line }) => ({
            value: encoding,
            label,
            description: line,
          }))}
          value={encodingSample.encoding}
          onChange={onChangeEncoding}
        />
      )}
      {file.sheets.length > 1 && (
        <SelectField label="Sheet" options={file.sheets.map(toSheetOption)} value={sheet.name} onChange={changeSheet} />
      )}
      {rows.length > 0 && (
        <SelectField
          label="Header row"
          hint="The row that names the columns. Rows above it are left out."
          options={rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(toHeaderRowOption)}
          value={headerRow ?? null}
          onChange={(row) => onChange(selectSheet(file, sheet, knownMappings, row))}
        />
      )}
    </>
  );
}
