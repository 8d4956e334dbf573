import Table from '@lucide/icons/icons/table';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/states';
import { useTable } from '../sync/records';

/** Results hold only tasks, so the template of a request type points to its requests. */
export function NoResults({ templateId }: { templateId: string | undefined }): ReactNode {
  const requestType = [...useTable('requestType').values()].find((type) => type.templateId === templateId);
  if (!requestType) {
    return (
      <EmptyState
        icon={Table}
        title="No results yet"
        message="Tasks and their answers appear here once they are handed out."
      />
    );
  }
  const params = { typeId: requestType.id, title: requestType.name };
  return (
    <EmptyState
      icon={Table}
      title="This form is for requests"
      message="Its answers are with the requests, which you can export too."
      action={{ label: 'Open requests', onPress: () => router.push({ pathname: '/requests', params }) }}
    />
  );
}
