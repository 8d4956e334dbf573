import Columns3 from '@lucide/icons/icons/columns-3';
import { listUsedColumns } from '@trm/domain/imports/columns';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/list';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { VirtualList } from '../../../ui/VirtualList';
import { ServerListFooter } from '../../sync/ServerListFooter';
import { useSavedMappings } from './saved-mappings';

export default function MappingsScreen(): ReactNode {
  const savedMappings = useSavedMappings();
  const { items, isLoading, error } = savedMappings;
  return (
    <Screen title="Saved mappings" layout="fill">
      {items.length === 0 && !isLoading && !error ? (
        <EmptyState
          icon={Columns3}
          title="No saved mappings yet"
          message="Save one in an import’s preview. The next file with those columns then needs no setting up."
          action={{ label: 'New import', onPress: () => router.push('/imports/new') }}
        />
      ) : (
        <VirtualList
          data={[...items].sort((left, right) => left.name.localeCompare(right.name))}
          keyExtractor={({ id }) => id}
          ListFooterComponent={<ServerListFooter list={savedMappings} />}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={listUsedColumns(item).join(' · ')}
              icon={Columns3}
              onPress={() => router.push(`/settings/mappings/${item.id}`)}
            />
          )}
        />
      )}
    </Screen>
  );
}
