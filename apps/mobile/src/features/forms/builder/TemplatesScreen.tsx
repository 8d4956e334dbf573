import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../ui/Button';
import { ListRow } from '../../../ui/list';
import { formatCount } from '../../../ui/locale';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { Tag } from '../../../ui/Tag';
import { sortedTemplatesAtom } from '../template-options';

const NEW_TEMPLATE_ACTION = {
  label: 'New template',
  icon: Plus,
  onPress: () => router.push('/settings/templates/new'),
};

export function TemplatesScreen(): ReactNode {
  const templates = sortBy(useAtomValue(sortedTemplatesAtom), ['archived']);
  if (templates.length === 0) {
    return (
      <Screen title="Templates" layout="fill">
        <EmptyState
          icon={ListChecks}
          title="No templates yet"
          message="A template is the form that somebody fills in to finish a task."
          action={NEW_TEMPLATE_ACTION}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Templates" layout="fill">
      <FlashList
        data={templates}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        renderItem={({ item: { id, name, fields, version, archived } }) => (
          <ListRow
            title={name}
            subtitle={`${formatCount(fields.length, 'field')} · Version ${version}`}
            icon={ListChecks}
            trailing={archived ? <Tag label="Archived" icon={Archive} tone="neutral" /> : undefined}
            onPress={() => router.push(`/settings/templates/${id}`)}
          />
        )}
      />
      <FloatingButton {...NEW_TEMPLATE_ACTION} />
    </Screen>
  );
}
