import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../ui/list';
import { formatInstant } from '../../../ui/locale';
import { useNow } from '../../../ui/now';
import { useMemberName } from '../../members/member-names';
import { useRecord } from '../../sync/records';
import { TaskTags } from '../TaskTags';

/** Each variant omits what all rows of its list share: the assignee for `own`, the title for `copy`. */
export type TaskRowVariant = 'full' | 'own' | 'copy';

export interface TaskRowProps {
  task: TaskSummary;
  variant: TaskRowVariant;
  isOpen: boolean;
  /** Defined while several tasks are being selected. */
  isChecked?: boolean;
  onPress: (taskId: string) => void;
}

export const TaskRow = memo(function TaskRow({ task, variant, isOpen, isChecked, onPress }: TaskRowProps): ReactNode {
  const dueText = formatInstant(task.dueAt, useNow());
  const site = useRecord('site', task.siteId);
  const assigneeText = compact([site?.name, useMemberName(task.assigneeId)]).join(' · ');
  const texts = {
    full: { title: task.title, subtitle: `${assigneeText} · ${dueText}` },
    own: { title: task.title, subtitle: compact([dueText, site?.name]).join(' · ') },
    copy: { title: assigneeText, subtitle: dueText },
  }[variant];
  return (
    <ListRow
      {...texts}
      trailing={null}
      isOpen={isOpen}
      check={isChecked === undefined ? undefined : { role: 'checkbox', isChecked }}
      onPress={() => onPress(task.id)}
    >
      <TaskTags task={task} />
    </ListRow>
  );
});
