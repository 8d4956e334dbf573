import type { ErrorRow } from '@trm/domain/imports/schemas';
import type { PropsWithChildren, ReactNode } from 'react';
import { Column, layoutStyles } from '../../../ui/layout';
import { ListHeading, ListRow } from '../../../ui/list';
import { Text } from '../../../ui/Text';
import { VirtualList } from '../../../ui/VirtualList';

/** `children` scroll with the list, above it. */
export function ErrorRowList({ errorRows, children }: PropsWithChildren<{ errorRows: ErrorRow[] }>): ReactNode {
  return (
    <VirtualList
      data={errorRows}
      keyExtractor={({ row }) => String(row)}
      tabIndex={0}
      ListHeaderComponent={
        <>
          <Column style={layoutStyles.padded}>{children}</Column>
          {errorRows.length > 0 && <ListHeading title="Rows with errors" count={errorRows.length} />}
        </>
      }
      renderItem={({ item: { row, reason } }) => (
        <ListRow title={`Row ${row}`}>
          <Text variant="bodyMedium">{reason}</Text>
        </ListRow>
      )}
    />
  );
}
