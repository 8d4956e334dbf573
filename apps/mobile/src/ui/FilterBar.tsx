import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { SearchField } from './TextField';
import { SPACE, useAppTheme } from './theme';

interface FilterBarProps extends PropsWithChildren {
  searchLabel: string;
  search: string;
  onSearch: (search: string) => void;
  /** A button beside the search field. */
  action?: ReactNode;
}

/** The search field above a list. `children` are its `FilterSelect`s. */
export function FilterBar({ searchLabel, search, onSearch, action, children }: FilterBarProps): ReactNode {
  return (
    <View style={[styles.bar, { borderColor: useAppTheme().colors.outlineVariant }]}>
      <Row>
        <Column fill>
          <SearchField label={searchLabel} value={search} onChange={onSearch} />
        </Column>
        {action}
      </Row>
      <Row wrap style={styles.filters}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, borderBottomWidth: 1 },
  filters: { rowGap: 0 },
});
