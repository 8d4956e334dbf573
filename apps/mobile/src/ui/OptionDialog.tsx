import { deburr } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { Option } from './choices';
import { Dialog } from './Dialog';
import { layoutStyles } from './layout';
import { ListRow } from './list';
import { Text } from './Text';
import { SearchField } from './TextField';
import { SPACE } from './theme';
import { VirtualList } from './VirtualList';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface OptionDialogProps<Value> {
  title: string;
  /** `radio` is for one value, `checkbox` for several. */
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  onPick: (value: Value) => void;
  /** Offers "Select all", which passes the values that match the search. */
  onPickAll?: (values: Value[]) => void;
  onClose: () => void;
}

function normaliseSearchText(text: string): string {
  return deburr(text).toLowerCase().trim();
}

export function OptionDialog<Value>(props: OptionDialogProps<Value>): ReactNode {
  const { title, role, options, selectedValues, onPick, onPickAll, onClose } = props;
  const isSearchable = props.isSearchable ?? options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const [search, setSearch] = useState('');
  const searchText = normaliseSearchText(search);
  const matches = options.filter(({ label, description = '' }) =>
    normaliseSearchText(`${label} ${description}`).includes(searchText),
  );

  const renderOption = ({ value, label, description }: Option<Value>): ReactNode => (
    <ListRow
      title={label}
      subtitle={description}
      check={{ role, isChecked: selectedValues.includes(value) }}
      onPress={() => onPick(value)}
    />
  );

  return (
    <Dialog
      title={title}
      layout={isSearchable ? 'fill' : 'page'}
      closeLabel={role === 'checkbox' ? 'Done' : 'Cancel'}
      onClose={onClose}
      actions={onPickAll && <Button label="Select all" onPress={() => onPickAll(matches.map(({ value }) => value))} />}
    >
      {isSearchable ? (
        <>
          <View style={styles.search}>
            <SearchField label="Search" value={search} onChange={setSearch} />
          </View>
          <VirtualList
            data={matches}
            scrollKey={searchText}
            renderItem={({ item }) => <>{renderOption(item)}</>}
            ListEmptyComponent={
              <Text tone="faint" style={layoutStyles.padded}>
                Nothing matches. Try fewer letters.
              </Text>
            }
          />
        </>
      ) : (
        <View style={styles.shortList}>
          {options.map((option) => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  shortList: { marginHorizontal: -SPACE.lg },
});
