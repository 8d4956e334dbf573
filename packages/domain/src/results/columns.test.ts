import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildField } from '../../test/builders';
import { formatTemplateVersionId } from '../forms/schemas';
import { buildAnswerColumns, findColumnAnswer } from './columns';

const FRIDGE = { id: 'fridge', label: 'Fridge', type: 'number' };
const SEALS = { id: 'seals', label: 'Seals', type: 'yes_no' };

function buildVersion(version, fields, name = 'Log') {
  const id = formatTemplateVersionId(name, version);
  return { id, templateId: name, name, version, fields: fields.map(buildField) };
}

const listLabels = (...versions) => buildAnswerColumns(versions).map(({ label }) => label);

test('columns are in the newest version’s order', () => {
  expect(listLabels(buildVersion(9, [FRIDGE, SEALS]), buildVersion(10, [SEALS, FRIDGE]))).toEqual(['Seals', 'Fridge']);
});

test('a renamed field has one column with its newest label', () => {
  expect(listLabels(buildVersion(1, [FRIDGE]), buildVersion(2, [{ ...FRIDGE, label: 'Chiller' }]))).toEqual([
    'Chiller',
  ]);
});

test('a removed field follows the current ones and names its last version', () => {
  const labels = listLabels(buildVersion(1, [FRIDGE]), buildVersion(2, [FRIDGE, SEALS]), buildVersion(3, [SEALS]));
  expect(labels).toEqual(['Seals', 'Fridge (until version 2)']);
});

test('a field whose type changed has a column per type', () => {
  const labels = listLabels(buildVersion(1, [{ ...FRIDGE, type: 'text' }]), buildVersion(2, [FRIDGE]));
  expect(labels).toEqual(['Fridge', 'Fridge (until version 1)']);
});

test('templates that share a field id have separate columns that name the template', () => {
  const labels = listLabels(buildVersion(2, [FRIDGE], 'Opening'), buildVersion(1, [FRIDGE], 'Closing'));
  expect(labels).toEqual(['Closing: Fridge', 'Opening: Fridge']);
});

test('each answer of each version appears in exactly one column, of its own type', () => {
  const fieldArbitrary = fc.record({ id: fc.constantFrom('a', 'b', 'c'), type: fc.constantFrom('text', 'date') });
  const versionArbitrary = fc.tuple(
    fc.uniqueArray(fieldArbitrary, { selector: ({ id }) => id }),
    fc.constantFrom('Opening', 'Closing'),
  );
  fc.assert(
    fc.property(fc.array(versionArbitrary), (definitions) => {
      const versions = definitions.map(([fields, name], index) => buildVersion(index + 1, fields, name));
      const columns = buildAnswerColumns(versions);
      for (const { templateId, version, fields } of versions) {
        const values = Object.fromEntries(fields.map(({ id }) => [id, id]));
        const record = { templateId, templateVersion: version, response: { values, notes: {}, flaggedFieldIds: [] } };
        const answeredColumns = columns.filter((column) => findColumnAnswer(record, column));
        expect(answeredColumns.map(({ fieldId, type }) => [fieldId, type]).sort()).toEqual(
          fields.map(({ id, type }) => [id, type]).sort(),
        );
      }
    }),
  );
});
