import { parseInput } from '@trm/domain/errors';
import { createdTaskGroupSchema, createTaskGroupSchema, type CreateTaskGroupInput } from '@trm/domain/groups/schemas';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../ui/date-fields';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { FormError, SubmitButton, useInputForm } from '../../ui/input-form';
import { ActionBar, Screen } from '../../ui/Screen';
import { useSyncClient } from '../sync/client';
import { useOnlineWrite } from '../sync/server-data';
import { AudienceField } from './AudienceField';
import { AutoAcceptField, DescriptionField, PriorityField, TemplateField, TitleField } from './content-fields';
import { getTaskHref } from './TaskScreen';

const DEFAULT_DUE_HOUR = 17;

function createInitialValues(): CreateTaskGroupInput {
  return {
    title: '',
    description: '',
    audience: { type: 'members', memberIds: [] },
    dueAt: setHours(addDays(startOfToday(), 1), DEFAULT_DUE_HOUR).toISOString(),
    priority: 'normal',
    templateId: null,
    autoAccept: false,
  };
}

/** Returns a function that saves a one-off task and resolves to the route that shows it. */
function useSaveTask(): (values: CreateTaskGroupInput, idempotencyKey: string) => Promise<string> {
  const client = useSyncClient();
  const writeOnline = useOnlineWrite();
  return async (values, idempotencyKey) => {
    const body = parseInput(createTaskGroupSchema, values);
    const { audience, ...content } = body;
    const [assigneeId, ...otherIds] = audience.type === 'members' ? audience.memberIds : [];
    if (assigneeId && otherIds.length === 0) {
      // The key doubles as the task's id, so that a double tap cannot create two tasks.
      client.dispatch(
        { kind: 'task', recordId: idempotencyKey, action: { ...content, type: 'create', assigneeId } },
        { title: content.title },
      );
      return getTaskHref(idempotencyKey);
    }
    const group = await writeOnline({
      method: 'POST',
      path: '/taskGroups',
      body,
      idempotencyKey,
      schema: createdTaskGroupSchema,
    });
    return `/groups/${group.id}`;
  };
}

export function NewTaskScreen(): ReactNode {
  const form = useInputForm({
    initialValues: createInitialValues(),
    onSubmit: useSaveTask(),
    onSuccess: (href) => router.replace(href),
  });
  return (
    <Screen
      title="New task"
      footer={
        <ActionBar notice={<FormError form={form} />}>
          <SubmitButton form={form} label="Save" />
        </ActionBar>
      }
    >
      <TitleField {...form.bindField('title')} />
      <DescriptionField {...form.bindField('description')} />
      <AudienceField {...form.bindField('audience')} />
      <DateTimeField {...form.bindField('dueAt')} label="Due" />
      <PriorityField {...form.bindField('priority')} />
      <TemplateField {...form.bindField('templateId')} />
      <AutoAcceptField {...form.bindField('autoAccept')} />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
