import CloudExclamationPoint from '@lucide/icons/icons/cloud-exclamation-point';
import type { Command } from '@trm/domain/sync/commands';
import type { QueueEntry } from '@trm/sync/queue-entry';
import { capitalize, lowerCase } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormError, useAction } from '../../ui/input-form';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { formatInstant } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { MAX_CONTENT_WIDTH } from '../../ui/theme';
import { useSyncClient } from './client';
import { DiscardEntryButton } from './DiscardEntryButton';
import { QueuedInput } from './QueuedInput';

function OpenButton({ command }: { command: Command }): ReactNode {
  return <Button variant="text" label="Open" onPress={() => router.push(`/${command.kind}s/${command.recordId}`)} />;
}

function RefusalDetails({ entry, reason }: { entry: QueueEntry; reason: string }): ReactNode {
  const client = useSyncClient();
  const retryAction = useAction(() => client.retryEntry(entry.id));
  return (
    <Column gap="md" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
      <Banner tone="warning" icon={CloudExclamationPoint} message={reason} />
      <QueuedInput entry={entry} />
      <FormError form={retryAction} />
      <Row wrap>
        <Button label="Retry" onPress={retryAction.submit} />
        <OpenButton command={entry.command} />
        <DiscardEntryButton entryId={entry.id} />
      </Row>
    </Column>
  );
}

/** A command that is waiting, or one that was refused, with the reason and what the member had entered. */
export function QueueEntryRow({ entry }: { entry: QueueEntry }): ReactNode {
  const { title, command, queuedAt, delivery } = entry;
  const actionLabel = capitalize(lowerCase(`${command.action.type} ${command.kind}`));
  return (
    <View role="group" aria-label={`${actionLabel}: ${title}`}>
      <ListRow
        title={title}
        subtitle={`${actionLabel} · ${formatInstant(queuedAt, useNow())}`}
        trailing={delivery.state !== 'parked' && <OpenButton command={command} />}
      >
        {delivery.state === 'parked' && <RefusalDetails entry={entry} reason={delivery.reason} />}
      </ListRow>
    </View>
  );
}
