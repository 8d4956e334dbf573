import { hasPermission } from '@trm/domain/members/permissions';
import { isActive, isFinished } from '@trm/domain/tasks/status';
import { atom, type Atom } from 'jotai';
import type { ReactNode } from 'react';
import { actorAtom } from '../sync/records';
import { ownTasksAtoms } from '../tasks/list/own-tasks';
import { TaskPane } from '../tasks/list/TaskPane';

export interface HomeTab {
  /** The value of Home's `tab` parameter. */
  id: string;
  label: string;
  isVisibleAtom?: Atom<boolean>;
  countAtom: Atom<number>;
  content: ReactNode;
}

// A tab also stays while it has records, so that a change of role hides no work.
export const HOME_TABS: HomeTab[] = [
  {
    id: 'tasks',
    label: 'My Tasks',
    isVisibleAtom: atom(
      (get) => hasPermission(get(actorAtom), 'completeTasks') || get(ownTasksAtoms.assigneeId).length > 0,
    ),
    countAtom: atom((get) => get(ownTasksAtoms.assigneeId).filter(isActive).length),
    content: <TaskPane party="assigneeId" />,
  },
  {
    id: 'created',
    label: 'Created by Me',
    isVisibleAtom: atom(
      (get) => hasPermission(get(actorAtom), 'createTasks') || get(ownTasksAtoms.creatorId).length > 0,
    ),
    countAtom: atom((get) => get(ownTasksAtoms.creatorId).filter((task) => !isFinished(task)).length),
    content: <TaskPane party="creatorId" />,
  },
];
