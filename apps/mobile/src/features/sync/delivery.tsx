import CloudExclamationPoint from '@lucide/icons/icons/cloud-exclamation-point';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import { isSent, type QueueEntry } from '@trm/sync/queue-entry';
import { groupBy } from 'es-toolkit';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { parkedEntriesAtom, queueAtom, useSyncClient } from './client';
import { DiscardEntryButton } from './DiscardEntryButton';
import { QueuedInput } from './QueuedInput';

const unconfirmedEntriesAtom = atom((get) =>
  groupBy(
    get(queueAtom).filter((entry) => !isSent(entry)),
    ({ command }) => command.recordId,
  ),
);

/** The oldest command on `recordId` that the server has not confirmed. */
function useUnconfirmedEntry(recordId: string): QueueEntry | undefined {
  return useAtomValue(unconfirmedEntriesAtom)[recordId]?.[0];
}

export function DeliveryTag({ recordId }: { recordId: string }): ReactNode {
  const entry = useUnconfirmedEntry(recordId);
  if (!entry) return null;
  if (entry.delivery.state === 'parked') return <Tag label="Not sent" icon={CloudExclamationPoint} tone="danger" />;
  return <Tag label="Waiting to send" icon={CloudUpload} tone="neutral" />;
}

/** Says why the server refused a command on `recordId`, if it did. */
export function RefusalBanner({ recordId }: { recordId: string }): ReactNode {
  const client = useSyncClient();
  const entry = useUnconfirmedEntry(recordId);
  if (entry?.delivery.state !== 'parked') return null;
  const action = { label: 'Retry', onPress: () => client.retryEntry(entry.id) };
  return (
    <Row>
      <Column fill>
        <Banner tone="danger" title="Not sent" message={entry.delivery.reason} action={action} />
      </Column>
      <DiscardEntryButton entryId={entry.id} />
    </Row>
  );
}

/** Shows the answers of a refused submission on `recordId`, or `fallback` if there is none. */
export function RefusedAnswers({ recordId, fallback }: { recordId: string; fallback: ReactNode }): ReactNode {
  const entry = useAtomValue(parkedEntriesAtom).find(
    ({ command, fields }) => command.recordId === recordId && fields.length > 0,
  );
  if (!entry) return fallback;
  return (
    <Section title={`Your answers to ${entry.title}`}>
      <QueuedInput entry={entry} />
    </Section>
  );
}
