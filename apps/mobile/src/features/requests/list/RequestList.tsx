import Search from '@lucide/icons/icons/search';
import type { ApprovalRequest } from '@trm/domain/requests/schemas';
import { isEqual } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE } from '../../../ui/Button';
import { DayRangeFilter } from '../../../ui/DayRangeFilter';
import { FilterBar } from '../../../ui/FilterBar';
import { ListHeading } from '../../../ui/list';
import type { ListSelection } from '../../../ui/ListDetail';
import { FilterSelect } from '../../../ui/SelectField';
import { EmptyState } from '../../../ui/states';
import { VirtualList } from '../../../ui/VirtualList';
import type { ServerList } from '../../sync/server-data';
import { ServerListFooter } from '../../sync/ServerListFooter';
import type { RefusedRequest } from '../refused-requests';
import { STATUS_OPTIONS, type RequestChoices } from './filters';
import { RefusedRequestRow, RequestRow } from './request-rows';

export type RequestListItem = ApprovalRequest | RefusedRequest | { id: string; heading: string };

interface RequestListProps extends ListSelection {
  items: readonly RequestListItem[];
  /** Loads further items. */
  serverList: ServerList<unknown>;
  choices: RequestChoices;
  defaultChoices: RequestChoices;
  onChoose: (choices: RequestChoices) => void;
  /** A button beside the search field. */
  action: ReactNode;
  /** Shown when there are no items under `defaultChoices`. */
  emptyState: ReactNode;
}

export function RequestList(props: RequestListProps): ReactNode {
  const { items, serverList, choices, defaultChoices, onChoose, openId, onOpen } = props;
  const isEmpty = items.length === 0 && !serverList.isLoading && !serverList.error;
  const isFiltered = !isEqual(choices, defaultChoices);

  const renderItem = ({ item }: { item: RequestListItem }): ReactElement => {
    if ('heading' in item) return <ListHeading title={item.heading} />;
    const rowProps = { isOpen: item.id === openId, onPress: onOpen };
    return 'input' in item ? (
      <RefusedRequestRow request={item} {...rowProps} />
    ) : (
      <RequestRow request={item} {...rowProps} />
    );
  };

  return (
    <>
      <FilterBar
        searchLabel="Search requests"
        search={choices.search}
        onSearch={(search) => onChoose({ ...choices, search })}
        action={props.action}
      >
        <FilterSelect
          label="Status"
          options={STATUS_OPTIONS}
          value={choices.status}
          onChange={(status) => onChoose({ ...choices, status })}
        />
        <DayRangeFilter label="Date" value={choices.dates} onChange={(dates) => onChoose({ ...choices, dates })} />
      </FilterBar>

      {isEmpty && !isFiltered && props.emptyState}
      {isEmpty && isFiltered && (
        <EmptyState
          icon={Search}
          title="No requests match"
          message="Try another word, status or date."
          action={{ label: 'Clear filters', onPress: () => onChoose(defaultChoices) }}
        />
      )}
      {!isEmpty && (
        <VirtualList
          data={items}
          scrollKey={choices}
          keyExtractor={({ id }) => id}
          getItemType={(item) => ('heading' in item ? 'heading' : 'request')}
          renderItem={renderItem}
          contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
          onEndReached={serverList.loadMore}
          ListFooterComponent={<ServerListFooter list={serverList} />}
        />
      )}
    </>
  );
}
