import { savedMappingSchema, type SavedMapping } from '@trm/domain/imports/mapping';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { useInputForm } from '../../../ui/input-form';
import { Screen, Section } from '../../../ui/Screen';
import { ErrorState, LoadingState } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useIsOffline } from '../../sync/client';
import { OnlineActionBar } from '../../sync/OnlineActionBar';
import { useOnlineWrite, useServerQuery } from '../../sync/server-data';
import { AssigneeMatchList } from './AssigneeMatchList';
import { MappingFacts } from './MappingFacts';
import { useSaveMapping } from './saved-mappings';

function returnToList(): void {
  router.dismissTo('/settings/mappings');
}

function MappingForm({ savedMapping }: { savedMapping: SavedMapping }): ReactNode {
  const writeOnline = useOnlineWrite();
  const isOffline = useIsOffline();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useInputForm({ initialValues: savedMapping, onSubmit: useSaveMapping(), onSuccess: returnToList });
  const deleteMapping = async (): Promise<void> => {
    await writeOnline({ method: 'DELETE', path: `/mappings/${savedMapping.id}`, schema: savedMappingSchema });
    returnToList();
  };

  return (
    <Screen
      title="Saved mapping"
      footer={
        <OnlineActionBar form={form} submitLabel="Save">
          <Button label="Delete" disabled={isOffline} onPress={() => setIsDeleting(true)} />
        </OnlineActionBar>
      }
    >
      <TextField {...form.bindField('name')} label="Mapping name" />
      <Section title="How a row becomes a task">
        <MappingFacts mapping={savedMapping} />
        <Text variant="bodyMedium" tone="faint">
          To change these, import a file with this mapping and save it again.
        </Text>
      </Section>
      <AssigneeMatchList {...form.bindField('assigneeMatches')} />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges && !isDeleting} />
      {isDeleting && (
        <ConfirmDialog
          title="Delete this mapping?"
          message="It is deleted for everyone in your organisation. Tasks that it made stay."
          confirmLabel="Delete"
          onConfirm={deleteMapping}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export default function MappingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useServerQuery({ path: `/mappings/${id}`, schema: savedMappingSchema });
  // The key replaces a form that was initialised from a stale cached copy.
  if (data) return <MappingForm key={data.updatedAt} savedMapping={data} />;
  return (
    <Screen title="Saved mapping" layout="fill">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
