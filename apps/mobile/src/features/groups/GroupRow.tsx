import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { GroupProgress } from './GroupProgress';
import { useTaskGroup } from './use-task-group';

interface GroupRowProps {
  groupId: string;
  /** Any copy. It names the row until the group's progress is known. */
  copy: TaskSummary;
}

export const GroupRow = memo(function GroupRow({ groupId, copy }: GroupRowProps): ReactNode {
  const { record: group } = useTaskGroup(groupId);
  return (
    <ListRow
      title={(group ?? copy).title}
      subtitle={group ? undefined : 'Sent to several people'}
      onPress={() => router.push(`/groups/${groupId}`)}
    >
      {group && <GroupProgress group={group} />}
    </ListRow>
  );
});
