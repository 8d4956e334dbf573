import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../ui/list';
import { formatInstant } from '../../../ui/locale';
import { useNow } from '../../../ui/now';
import { useMemberName } from '../../members/member-names';
import { TaskTags } from '../TaskTags';

interface TaskRowProps {
  task: TaskSummary;
  showsAssignee: boolean;
  isOpen: boolean;
  /** Defined while several tasks are being selected. */
  isChecked?: boolean;
  onPress: (taskId: string) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  showsAssignee,
  isOpen,
  isChecked,
  onPress,
}: TaskRowProps): ReactNode {
  const dueText = formatInstant(task.dueAt, useNow());
  const assigneeName = useMemberName(task.assigneeId);
  return (
    <ListRow
      title={task.title}
      subtitle={showsAssignee ? `${assigneeName} · ${dueText}` : dueText}
      trailing={null}
      isOpen={isOpen}
      check={isChecked === undefined ? undefined : { role: 'checkbox', isChecked }}
      onPress={() => onPress(task.id)}
    >
      <TaskTags task={task} />
    </ListRow>
  );
});
