import TreePalm from '@lucide/icons/icons/tree-palm';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/Banner';
import { useTable } from '../../sync/records';
import { formatDateRange } from '../request-text';
import { useAbsencesAt } from './absences';

const MAX_LISTED_ABSENCES = 5;

export interface DueTimeProps {
  /** The due time of the task, or of each task. Without it there is no leave warning. */
  dueAt?: string | string[];
}

interface LeaveWarningProps extends DueTimeProps {
  memberIds: readonly string[];
}

/** Names those of `memberIds` who are on approved leave at `dueAt`. Renders nothing if none is. */
export function LeaveWarning({ memberIds, dueAt = [] }: LeaveWarningProps): ReactNode {
  const members = useTable('member');
  const absences = useAbsencesAt(memberIds, [dueAt].flat());
  if (absences.length === 0) return null;

  const lines = absences
    .slice(0, MAX_LISTED_ABSENCES)
    .map((absence) => `${members.get(absence.memberId)?.name ?? 'A colleague'}: ${formatDateRange(absence)}`);
  if (absences.length > lines.length) lines.push(`and ${absences.length - lines.length} more`);
  return <Banner tone="warning" icon={TreePalm} title="On leave on the due date" message={lines.join('\n')} />;
}
