import { parseInput } from '@trm/domain/errors';
import { canEditTemplate } from '@trm/domain/forms/permissions';
import {
  reviseTemplateSchema,
  templateInputSchema,
  templateSchema,
  type Template,
  type TemplateInput,
} from '@trm/domain/forms/schemas';
import { STARTER_TEMPLATES } from '@trm/domain/forms/starters';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner } from '../../../ui/Banner';
import { useBreakpoint } from '../../../ui/breakpoints';
import { Button } from '../../../ui/Button';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { FieldFrame } from '../../../ui/FieldFrame';
import { useInputForm } from '../../../ui/input-form';
import { layoutStyles, Row } from '../../../ui/layout';
import { goBack, Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { useAppTheme } from '../../../ui/theme';
import { openTemplateResults } from '../../results/navigation';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { OnlineActionBar } from '../../sync/OnlineActionBar';
import { useActor, useRecord, useTable } from '../../sync/records';
import { useOnlineWrite } from '../../sync/server-data';
import { ArchiveButton } from './ArchiveButton';
import { toFieldDraft, toFormField, type FieldDraft } from './field-drafts';
import { FieldList } from './FieldList';
import { PreviewPane } from './PreviewPane';

function toFormValues({ name, fields }: TemplateInput): { name: string; fields: FieldDraft[] } {
  return { name, fields: fields.map(toFieldDraft) };
}

function Builder({ template }: { template: Template | undefined }): ReactNode {
  const { colors } = useAppTheme();
  const writeOnline = useOnlineWrite();
  const isSplit = useBreakpoint('split');
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [baseVersion, setBaseVersion] = useState(template?.version);
  const actor = useActor();
  const requestTypes = [...useTable('requestType').values()];
  const form = useInputForm({
    initialValues: toFormValues(template ?? { name: '', fields: [] }),
    onSubmit: ({ name, fields }, idempotencyKey) =>
      writeOnline({
        method: template ? 'PUT' : 'POST',
        path: template ? `/templates/${template.id}` : '/templates',
        body: parseInput(reviseTemplateSchema, { name, fields: fields.map(toFormField), baseVersion }),
        idempotencyKey,
        schema: templateSchema,
      }),
    onSuccess: goBack,
  });
  const drafts = form.values.fields;

  return (
    <GestureHandlerRootView style={styles.panes}>
      {(isSplit || !isPreviewing) && (
        <Screen
          title={template ? 'Edit template' : 'New template'}
          headerActions={
            template && (
              <>
                <Button variant="text" label="Results" onPress={() => openTemplateResults(template)} />
                <ArchiveButton template={template} />
              </>
            )
          }
          footer={
            <OnlineActionBar form={form} submitLabel="Save">
              {!isSplit && <Button label="Preview" onPress={() => setIsPreviewing(true)} />}
            </OnlineActionBar>
          }
        >
          {template && !canEditTemplate(actor, template.id, requestTypes) && (
            <Banner tone="warning" message="A request type uses this form, so only an admin can save changes to it." />
          )}
          {template && template.version !== baseVersion && form.error && (
            <Banner
              tone="warning"
              message={`Somebody else has saved version ${template.version}. Go back to see it, or keep yours and save again to replace it.`}
              action={{ label: 'Keep mine', onPress: () => setBaseVersion(template.version) }}
            />
          )}
          <TextField
            {...form.bindField('name')}
            label="Template name"
            hint={
              template &&
              `Saving makes version ${template.version + 1}. Existing tasks keep the version they were given.`
            }
          />
          <FieldList drafts={drafts} errors={form.fieldErrors} onChange={(fields) => form.setValues({ fields })} />
          {drafts.length === 0 && (
            <FieldFrame label="Or start from an example">
              <Row wrap>
                {Object.values(STARTER_TEMPLATES).map((starter) => (
                  <Button
                    key={starter.name}
                    label={starter.name}
                    onPress={() =>
                      form.setValues(
                        toFormValues({ ...templateInputSchema.parse(starter), name: form.values.name || starter.name }),
                      )
                    }
                  />
                ))}
              </Row>
            </FieldFrame>
          )}
        </Screen>
      )}
      {(isSplit || isPreviewing) && (
        <View
          role="region"
          aria-label="Preview"
          style={[layoutStyles.fill, isSplit && styles.divided, { borderColor: colors.outlineVariant }]}
        >
          <PreviewPane drafts={drafts} onBack={isSplit ? null : () => setIsPreviewing(false)} />
        </View>
      )}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </GestureHandlerRootView>
  );
}

export default function BuilderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = useRecord('template', id);
  return template || id === 'new' ? <Builder template={template} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' }, divided: { borderLeftWidth: 1 } });
