import type { ResultSummary } from '@trm/domain/results/schemas';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from '../../ui/choices';
import { formatNumber } from '../../ui/locale';
import { FilterSelect } from '../../ui/SelectField';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { DEFAULT_CHOICES, toTaskFilter, type FilterChoices } from '../tasks/list/filters';
import { TaskFilterBar } from '../tasks/list/TaskFilterBar';

export type ResultChoices = FilterChoices & Pick<TaskFilter, 'flagged'>;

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
  return { ...toTaskFilter(choices, now), flagged: choices.flagged };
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
  return (
    <TaskFilterBar choices={choices} action={null} onChange={(changes) => onChange({ ...choices, ...changes })}>
      <FilterSelect
        label="Answers"
        options={FLAGGED_OPTIONS}
        value={choices.flagged}
        onChange={(flagged) => onChange({ ...choices, flagged })}
      />
      {summary && summary.taskCount > 0 && (
        <Text variant="labelLarge" tone="faint" style={styles.counts}>
          {describeCounts(summary)}
        </Text>
      )}
    </TaskFilterBar>
  );
}

const styles = StyleSheet.create({ counts: { marginLeft: 'auto', paddingVertical: SPACE.xs } });
