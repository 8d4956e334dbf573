import type { ResultSummary } from '@trm/domain/results/schemas';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from '../../ui/choices';
import { DayRangeFilter } from '../../ui/DayRangeFilter';
import { FilterBar } from '../../ui/FilterBar';
import { formatNumber } from '../../ui/locale';
import { FilterSelect } from '../../ui/SelectField';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { siteOptionsAtom } from '../sites/site-options';
import { DEFAULT_CHOICES, STATUS_OPTIONS, toTaskFilter, type FilterChoices } from '../tasks/list/filters';

export type ResultChoices = FilterChoices & Pick<TaskFilter, 'flagged' | 'siteId'>;

export const DEFAULT_RESULT_CHOICES: ResultChoices = {
  ...DEFAULT_CHOICES,
  status: 'all',
  flagged: undefined,
  siteId: undefined,
};

const FLAGGED_OPTIONS: Option<boolean | undefined>[] = [
  { value: undefined, label: 'Any answers' },
  { value: true, label: 'Flagged' },
  { value: false, label: 'Not flagged' },
];

export function toResultFilter(choices: ResultChoices, now: string): TaskFilter {
  return { ...toTaskFilter(choices, now), flagged: choices.flagged, siteId: choices.siteId };
}

function describeCounts({ taskCount, submittedCount, flaggedCount }: ResultSummary): string {
  const progress = `${formatNumber(submittedCount)} of ${formatNumber(taskCount)} submitted`;
  return flaggedCount > 0 ? `${progress} · ${formatNumber(flaggedCount)} flagged` : progress;
}

interface ResultFilterBarProps {
  choices: ResultChoices;
  summary: ResultSummary | undefined;
  onChange: (choices: ResultChoices) => void;
}

export function ResultFilterBar({ choices, summary, onChange }: ResultFilterBarProps): ReactNode {
  const siteOptions = useAtomValue(siteOptionsAtom);
  const updateChoices = (changes: Partial<ResultChoices>): void => onChange({ ...choices, ...changes });
  return (
    <FilterBar searchLabel="Search tasks" search={choices.search} onSearch={(search) => updateChoices({ search })}>
      <FilterSelect
        label="Status"
        options={STATUS_OPTIONS}
        value={choices.status}
        onChange={(status) => updateChoices({ status })}
      />
      <FilterSelect
        label="Answers"
        options={FLAGGED_OPTIONS}
        value={choices.flagged}
        onChange={(flagged) => updateChoices({ flagged })}
      />
      <DayRangeFilter label="Due date" value={choices.due} onChange={(due) => updateChoices({ due })} />
      {siteOptions.length > 0 && (
        <FilterSelect
          label="Site"
          options={[{ value: undefined, label: 'All sites' }, ...siteOptions]}
          value={choices.siteId}
          onChange={(siteId) => updateChoices({ siteId })}
        />
      )}
      {summary && summary.taskCount > 0 && (
        <Text variant="labelLarge" tone="faint" style={styles.counts}>
          {describeCounts(summary)}
        </Text>
      )}
    </FilterBar>
  );
}

const styles = StyleSheet.create({ counts: { marginLeft: 'auto', paddingVertical: SPACE.xs } });
