import type { TaskFilter } from '@trm/domain/tasks/schemas';
import type { PropsWithChildren, ReactNode } from 'react';
import { DayRangeFilter } from '../../../ui/DayRangeFilter';
import { FilterBar } from '../../../ui/FilterBar';
import { FilterSelect } from '../../../ui/SelectField';
import { SiteFilter } from '../../sites/SiteFilter';
import { STATUS_OPTIONS, type FilterChoices } from './filters';

export interface FilterControls {
  choices: FilterChoices;
  /** The list's own conditions. A control that would contradict one is not shown. */
  fixedFilter?: TaskFilter;
  onChange: (choices: FilterChoices) => void;
}

type TaskFilterBarProps = PropsWithChildren<FilterControls & { action: ReactNode }>;

export function TaskFilterBar({
  choices,
  fixedFilter = {},
  onChange,
  action,
  children,
}: TaskFilterBarProps): ReactNode {
  const changeChoices = (changes: Partial<FilterChoices>): void => onChange({ ...choices, ...changes });
  const isFixed = (...names: (keyof TaskFilter)[]): boolean => names.some((name) => fixedFilter[name] !== undefined);
  return (
    <FilterBar
      searchLabel="Search tasks"
      search={choices.search}
      onSearch={(search) => changeChoices({ search })}
      action={action}
    >
      {!isFixed('status', 'overdue') && (
        <FilterSelect
          label="Status"
          options={STATUS_OPTIONS}
          value={choices.status}
          onChange={(status) => changeChoices({ status })}
        />
      )}
      {!isFixed('dueFrom', 'dueTo', 'countedFrom', 'countedTo') && (
        <DayRangeFilter label="Due date" value={choices.due} onChange={(due) => changeChoices({ due })} />
      )}
      {!isFixed('siteId') && <SiteFilter value={choices.siteId} onChange={(siteId) => changeChoices({ siteId })} />}
      {children}
    </FilterBar>
  );
}
