import Search from '@lucide/icons/icons/search';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/states';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon={Search}
      title="No tasks match"
      message="Try another word, status or date."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
