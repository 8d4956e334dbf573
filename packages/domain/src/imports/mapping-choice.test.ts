import { expect, test } from 'vitest';
import { ANA, IMPORT_CONTEXT, numberRows } from '../../test/imports';
import { mappingSchema } from './mapping';
import { assertMappingComplete, findKnownMapping, proposeMapping } from './mapping-choice';

const HEADERS = ['Item', 'Staff'];
const ITEM_MAPPING = mappingSchema.parse({ columns: { title: 'Item' } });
const SAVED_MAPPINGS = [
  { ...ITEM_MAPPING, id: 'narrow' },
  { ...ITEM_MAPPING, id: 'wide', columns: { title: 'item', assignee: 'staff' } },
  { ...ITEM_MAPPING, id: 'other', columns: { title: 'Item', assignee: 'Staff', dueDate: 'Date' } },
];

function proposeForRow(cellsByHeader: Record<string, string>, lastImport?) {
  const table = { headers: Object.keys(cellsByHeader), rows: numberRows([Object.values(cellsByHeader)], 2) };
  return proposeMapping(table, lastImport, IMPORT_CONTEXT).mapping;
}

test('columns are proposed from their headers', () => {
  const { columns } = proposeForRow({ Category: 'Cafe', 'Lineitem name': 'Tea', Cashier: '17', Notes: 'Top shelf' });
  expect(columns).toEqual({ title: 'Lineitem name', assignee: 'Cashier', description: 'Notes' });
});

test('columns are proposed from their contents', () => {
  const { columns } = proposeForRow({ A: '4.50', B: '9:30', C: '28.03.2031', D: ANA.name, E: 'Tea', F: 'Stock count' });
  expect(columns).toEqual({ dueTime: 'B', dueDate: 'C', assignee: 'D', title: 'E', template: 'F' });
});

test('the notes of a sale are not proposed as the description', () => {
  const { columns } = proposeForRow({ Item: 'Tea', 'Billing Name': 'Jo Bloggs', Notes: 'Call me on 0700 900 123' });
  expect(columns).toEqual({ title: 'Item' });
});

test('a column of past dates is not proposed', () => {
  expect(proposeForRow({ Item: 'Tea', Date: '2026-03-04', Time: '09:30' }).columns).toEqual({ title: 'Item' });
});

test('customers’ details are not proposed', () => {
  const { columns } = proposeForRow({ 'Customer name': 'Jo', 'Customer email': ANA.email, Goods: 'Tea' });
  expect(columns).toEqual({ title: 'Goods' });
});

test('a proposal keeps the last import’s defaults except its text', () => {
  const mapping = { defaults: { dueDate: 'today', title: 'Count {SKU}' } };
  expect(proposeForRow({ Item: 'Tea' }, { mapping }).defaults).toEqual({ dueDate: 'today' });
});

test('the fitting saved mapping that reads most columns is offered', () => {
  expect(findKnownMapping(HEADERS, SAVED_MAPPINGS, undefined).savedMappingId).toBe('wide');
});

test('the saved mapping that was used last is preferred', () => {
  expect(findKnownMapping(HEADERS, SAVED_MAPPINGS, { savedMappingId: 'narrow' }).savedMappingId).toBe('narrow');
});

test('an unsaved mapping is not reused for other headers', () => {
  const lastImport = { mapping: ITEM_MAPPING, savedMappingId: null, headers: ['Item'] };
  expect(findKnownMapping(HEADERS, [], lastImport)).toBeUndefined();
});

test('a mapping without any assignee is incomplete', () => {
  expect(() => assertMappingComplete(ITEM_MAPPING, HEADERS)).toThrow('Choose a column or a member');
});
