import Trash from '@lucide/icons/icons/trash';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../ui/layout';
import { goBack, Screen } from '../../ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { usePinnedForm } from '../forms/use-pinned-form';
import { RefusalBanner } from '../sync/delivery';
import { useLoadedRecord } from '../sync/server-data';
import { RefusedRequestView } from './form/RefusedRequestView';
import { refusedRequestsAtom } from './refused-requests';
import { RequestView } from './RequestView';

interface RequestDetailProps {
  requestId: string;
  onBack: (() => void) | null;
}

export function getRequestHref(requestId: string): string {
  return `/requests/${requestId}`;
}

function LoadedRequest({ requestId, onBack }: RequestDetailProps): ReactNode {
  const loadedRequest = useLoadedRecord('request', requestId, `/requests/${encodeURIComponent(requestId)}`);
  const request = loadedRequest.record;
  const loadedForm = usePinnedForm(request);
  if (request && loadedForm.record) {
    return <RequestView request={request} fields={loadedForm.record.fields} onBack={onBack} />;
  }
  const { error, retry } = request ? loadedForm : loadedRequest;
  return (
    <Screen title="Request" onBack={onBack}>
      <RefusalBanner recordId={requestId} />
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}

export function RequestDetail({ requestId, onBack }: RequestDetailProps): ReactNode {
  const refusedRequest = useAtomValue(refusedRequestsAtom).find(({ id }) => id === requestId);
  const [isDiscarded, setIsDiscarded] = useState(false);
  // A side pane has no previous screen to return to.
  const handleDiscarded = onBack ?? ((): void => setIsDiscarded(true));

  if (isDiscarded) return <EmptyState icon={Trash} title="Request discarded" message="It was never sent to anybody." />;
  return (
    <View role="region" aria-label="Request" style={layoutStyles.fill}>
      {refusedRequest ? (
        <RefusedRequestView {...refusedRequest} onDiscarded={handleDiscarded} onBack={onBack} />
      ) : (
        <LoadedRequest requestId={requestId} onBack={onBack} />
      )}
    </View>
  );
}

export function RequestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestDetail requestId={id} onBack={goBack} />;
}
