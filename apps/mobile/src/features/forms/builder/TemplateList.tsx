import Archive from '@lucide/icons/icons/archive';
import ListChecks from '@lucide/icons/icons/list-checks';
import type { Template } from '@trm/domain/forms/schemas';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE } from '../../../ui/Button';
import { ListRow } from '../../../ui/list';
import { formatCount } from '../../../ui/locale';
import { Tag } from '../../../ui/Tag';
import { VirtualList } from '../../../ui/VirtualList';

interface TemplateListProps {
  templates: readonly Template[];
  onOpen: (template: Template) => void;
}

/** Lists `templates` with the archived ones last. */
export function TemplateList({ templates, onOpen }: TemplateListProps): ReactNode {
  return (
    <VirtualList
      data={sortBy(templates, ['archived'])}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      renderItem={({ item: template }) => (
        <ListRow
          title={template.name}
          subtitle={`${formatCount(template.fields.length, 'field')} · Version ${template.version}`}
          icon={ListChecks}
          trailing={template.archived ? <Tag label="Archived" icon={Archive} tone="neutral" /> : undefined}
          onPress={() => onOpen(template)}
        />
      )}
    />
  );
}
