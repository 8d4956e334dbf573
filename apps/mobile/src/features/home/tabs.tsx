import { hasPermission } from '@trm/domain/members/permissions';
import { isPending } from '@trm/domain/requests/transitions';
import { isActive, isFinished } from '@trm/domain/tasks/status';
import { atom, type Atom } from 'jotai';
import type { ReactNode } from 'react';
import { ownRequestsAtoms } from '../requests/list/own-requests';
import { OwnRequestList } from '../requests/list/OwnRequestList';
import { RequestPane } from '../requests/list/RequestPane';
import { refusedRequestsAtom } from '../requests/refused-requests';
import { createPermissionAtom } from '../shell/visibility';
import { omittedCountsAtom } from '../sync/client';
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

// A task tab also stays while it has records, so that a change of role hides no work.
export const HOME_TABS: HomeTab[] = [
  {
    id: 'tasks',
    label: 'My Tasks',
    isVisibleAtom: atom(
      (get) => hasPermission(get(actorAtom), 'completeTasks') || get(ownTasksAtoms.assigneeId).length > 0,
    ),
    countAtom: atom(
      (get) => get(ownTasksAtoms.assigneeId).filter(isActive).length + get(omittedCountsAtom).assignedTasks,
    ),
    content: <TaskPane party="assigneeId" />,
  },
  {
    id: 'created',
    label: 'Created by Me',
    isVisibleAtom: atom(
      (get) => hasPermission(get(actorAtom), 'createTasks') || get(ownTasksAtoms.creatorId).length > 0,
    ),
    countAtom: atom(
      (get) =>
        get(ownTasksAtoms.creatorId).filter((task) => !isFinished(task)).length + get(omittedCountsAtom).createdTasks,
    ),
    content: <TaskPane party="creatorId" />,
  },
  {
    id: 'requests',
    label: 'Requests',
    countAtom: atom(
      (get) => get(ownRequestsAtoms.requesterId).filter(isPending).length + get(refusedRequestsAtom).length,
    ),
    content: <RequestPane renderList={(selection) => <OwnRequestList party="requesterId" {...selection} />} />,
  },
  {
    id: 'approvals',
    label: 'Approvals',
    isVisibleAtom: createPermissionAtom('decideRequests'),
    countAtom: atom((get) => get(ownRequestsAtoms.approverId).filter(isPending).length),
    content: <RequestPane renderList={(selection) => <OwnRequestList party="approverId" {...selection} />} />,
  },
];
