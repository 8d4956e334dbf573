import { partition } from 'es-toolkit';
import { atom } from 'jotai';
import type { Option } from '../../ui/choices';
import { formatCount } from '../../ui/locale';
import { tableAtoms } from '../sync/records';

export const sortedTemplatesAtom = atom((get) =>
  [...get(tableAtoms.template).values()].sort((left, right) => left.name.localeCompare(right.name)),
);

/** The templates that new tasks can use. Those of request types come last, since they seldom suit a task. */
export const templateOptionsAtom = atom((get): Option<string>[] => {
  const requestTemplateIds = new Set([...get(tableAtoms.requestType).values()].map(({ templateId }) => templateId));
  const [requestTemplates, taskTemplates] = partition(
    get(sortedTemplatesAtom).filter(({ archived }) => !archived),
    ({ id }) => requestTemplateIds.has(id),
  );
  return [
    ...taskTemplates.map(({ id, name, fields }) => ({
      value: id,
      label: name,
      description: formatCount(fields.length, 'field'),
    })),
    ...requestTemplates.map(({ id, name }) => ({ value: id, label: name, description: 'Used for requests' })),
  ];
});
