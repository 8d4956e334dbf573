import Table from '@lucide/icons/icons/table';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ListHeading } from '../../ui/list';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { TemplateList } from '../forms/builder/TemplateList';
import { sortedTemplatesAtom } from '../forms/template-options';
import { openTemplateResults } from './navigation';

export function TemplateChooser(): ReactNode {
  const templates = useAtomValue(sortedTemplatesAtom);
  return (
    <Screen title="Results" layout="fill">
      {templates.length === 0 ? (
        <EmptyState icon={Table} title="No results yet" message="Give a task a form, and its answers appear here." />
      ) : (
        <>
          <ListHeading title="Choose a template" />
          <TemplateList templates={templates} onOpen={openTemplateResults} />
        </>
      )}
    </Screen>
  );
}
