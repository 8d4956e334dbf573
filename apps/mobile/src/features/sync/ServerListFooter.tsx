import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { layoutStyles } from '../../ui/layout';
import { LoadingState } from '../../ui/states';
import type { ServerList } from './server-data';

/** The loading, error and "Show more" states at the end of a paged list. */
export function ServerListFooter({ list }: { list: ServerList<unknown> }): ReactNode {
  if (list.isLoading) return <LoadingState />;
  if (!list.error && !list.hasMore) return null;
  return (
    <View style={layoutStyles.padded}>
      {list.error ? (
        <Banner tone="danger" message={list.error.message} action={{ label: 'Retry', onPress: list.retry }} />
      ) : (
        <Button label="Show more" onPress={list.loadMore} />
      )}
    </View>
  );
}
