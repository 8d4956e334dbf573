import { includesDate } from '@trm/domain/requests/date-ranges';
import type { Absence } from '@trm/domain/requests/leave';
import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { isActive } from '@trm/domain/tasks/status';
import { groupBy } from 'es-toolkit';
import { atom, useAtomValue } from 'jotai';
import { toCalendarDate } from '../../../ui/locale';
import { tableAtoms } from '../../sync/records';

const absencesByMemberAtom = atom((get) => groupBy([...get(tableAtoms.absence).values()], ({ memberId }) => memberId));

/** The absences of `memberIds` that include the day, in the device's time zone, of any of `instants`. */
export function useAbsencesAt(memberIds: readonly string[], instants: readonly string[]): Absence[] {
  const absencesByMember = useAtomValue(absencesByMemberAtom);
  return memberIds
    .flatMap((memberId) => absencesByMember[memberId] ?? [])
    .filter((absence) => instants.some((instant) => includesDate(absence, toCalendarDate(new Date(instant)))));
}

/** The assignee's absence in which `task` falls due, if it still needs doing. */
export function useAssigneeAbsence(task: TaskSummary): Absence | undefined {
  return useAbsencesAt(isActive(task) ? [task.assigneeId] : [], [task.dueAt])[0];
}
