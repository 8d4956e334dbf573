import ListChecks from '@lucide/icons/icons/list-checks';
import Plus from '@lucide/icons/icons/plus';
import Table from '@lucide/icons/icons/table';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Button, FloatingButton } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { sortedTemplatesAtom } from '../template-options';
import { TemplateList } from './TemplateList';

const NEW_TEMPLATE_ACTION = {
  label: 'New template',
  icon: Plus,
  onPress: () => router.push('/settings/templates/new'),
};

export function TemplatesScreen(): ReactNode {
  const templates = useAtomValue(sortedTemplatesAtom);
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
    <Screen
      title="Templates"
      layout="fill"
      headerActions={<Button variant="text" label="Results" icon={Table} onPress={() => router.push('/results')} />}
    >
      <TemplateList templates={templates} onOpen={({ id }) => router.push(`/settings/templates/${id}`)} />
      <FloatingButton {...NEW_TEMPLATE_ACTION} />
    </Screen>
  );
}
