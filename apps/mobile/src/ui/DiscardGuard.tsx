import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { useBrowserLeaveGuard } from './use-browser-leave-guard';

const QUESTION = 'Discard your changes?';

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useBrowserLeaveGuard(hasUnsavedChanges, QUESTION);

  return (
    blockedAction && (
      <ConfirmDialog
        title={QUESTION}
        message="What you entered here has not been saved."
        closeLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
