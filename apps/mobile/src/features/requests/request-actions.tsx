import { parseInput } from '@trm/domain/errors';
import { requestActionSchema, type RequestAction, type RequestSummary } from '@trm/domain/requests/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { GuardedActionBar } from '../../ui/GuardedActionBar';
import { FormError, SubmitButton, useAction } from '../../ui/input-form';
import { CommentDialog } from '../history/CommentDialog';
import { useSyncClient } from '../sync/client';
import { formatRequestTitle, useTypeName } from './request-text';

/** Returns a function that queues an action on `request`. It throws if the action is refused on the device. */
function useRequestDispatch(request: RequestSummary): (action: RequestAction) => void {
  const client = useSyncClient();
  const title = formatRequestTitle(useTypeName(request.typeId), request);
  return (action) =>
    client.dispatch(
      { kind: 'request', recordId: request.id, action: parseInput(requestActionSchema, action) },
      { title },
    );
}

export function DecisionBar({ request }: { request: RequestSummary }): ReactNode {
  const dispatchAction = useRequestDispatch(request);
  const [isRejecting, setIsRejecting] = useState(false);
  const approveAction = useAction(() => dispatchAction({ type: 'approve' }));
  return (
    <GuardedActionBar notice={<FormError form={approveAction} />}>
      <Button label="Reject" onPress={() => setIsRejecting(true)} />
      <SubmitButton form={approveAction} label="Approve" />
      {isRejecting && (
        <CommentDialog
          title="Reject this request"
          submitLabel="Reject"
          placeholder="Tell them why"
          onSubmit={(comment) => dispatchAction({ type: 'reject', comment })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </GuardedActionBar>
  );
}

export function WithdrawalBar({ request }: { request: RequestSummary }): ReactNode {
  const dispatchAction = useRequestDispatch(request);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <GuardedActionBar>
      <Button label="Withdraw" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Withdraw this request?"
          message="It can’t be reopened, but you can send a new one."
          closeLabel="Keep"
          confirmLabel="Withdraw"
          onConfirm={() => dispatchAction({ type: 'withdraw' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </GuardedActionBar>
  );
}
