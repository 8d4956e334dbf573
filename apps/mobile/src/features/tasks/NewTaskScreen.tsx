import CloudOff from '@lucide/icons/icons/cloud-off';
import { isSentToMany } from '@trm/domain/schedules/task-draft';
import type { CreateTaskInput } from '@trm/domain/tasks/schemas';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { RadioField } from '../../ui/choices';
import { DateTimeField } from '../../ui/date-fields';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { FormError, SubmitButton, useInputForm, type InputForm } from '../../ui/input-form';
import { ActionBar, Screen } from '../../ui/Screen';
import { createInitialTiming } from '../schedules/schedule-values';
import { TimingFields } from '../schedules/TimingFields';
import { useIsOffline, useSyncClient } from '../sync/client';
import { useOrganisation } from '../sync/records';
import { AudienceField } from './AudienceField';
import { AutoAcceptField, DescriptionField, PriorityField, TemplateField, TitleField } from './content-fields';
import { useRefusedTask } from './use-refused-task';
import { useSaveNewTask, type NewTaskValues } from './use-save-new-task';

const DEFAULT_DUE_HOUR = 17;
const REPEAT_OPTIONS = [
  { value: false, label: 'One-off' },
  { value: true, label: 'Recurring' },
];

function createInitialValues(isRecurring: boolean, timezone: string): NewTaskValues {
  return {
    title: '',
    description: '',
    audience: { type: 'members', memberIds: [] },
    dueAt: setHours(addDays(startOfToday(), 1), DEFAULT_DUE_HOUR).toISOString(),
    priority: 'normal',
    templateId: null,
    autoAccept: false,
    isRecurring,
    ...createInitialTiming(timezone),
  };
}

function toFormValues({ assigneeId, ...content }: CreateTaskInput): Partial<NewTaskValues> {
  return { ...content, audience: { type: 'members', memberIds: [assigneeId] } };
}

/** Says why `values` cannot be saved offline, or returns null if they can be queued. */
function getOfflineMessage({ isRecurring, audience }: NewTaskValues): string | null {
  if (isRecurring) return 'A recurring task needs a connection. Save it when you’re back online.';
  return isSentToMany(audience)
    ? 'Sending to several people needs a connection. A task for one person can be saved now.'
    : null;
}

function SaveBar({ form }: { form: InputForm<NewTaskValues> }): ReactNode {
  const message = useIsOffline() ? getOfflineMessage(form.values) : null;
  return (
    <ActionBar
      notice={
        message === null ? <FormError form={form} /> : <Banner tone="neutral" icon={CloudOff} message={message} />
      }
    >
      <SubmitButton form={form} label="Save" disabled={message !== null} />
    </ActionBar>
  );
}

export function NewTaskScreen({ isInitiallyRecurring = false }: { isInitiallyRecurring?: boolean }): ReactNode {
  const client = useSyncClient();
  const refusedTask = useRefusedTask(useLocalSearchParams<{ refusedId?: string }>().refusedId);
  const form = useInputForm({
    initialValues: {
      ...createInitialValues(isInitiallyRecurring, useOrganisation().timezone),
      ...(refusedTask && toFormValues(refusedTask.input)),
    },
    onSubmit: useSaveNewTask(),
    onSuccess: (href) => {
      if (refusedTask) client.discardEntry(refusedTask.entryId);
      router.replace(href);
    },
  });
  const { isRecurring } = form.values;
  return (
    <Screen title={isRecurring ? 'New recurring task' : 'New task'} footer={<SaveBar form={form} />}>
      <TitleField {...form.bindField('title')} />
      <DescriptionField {...form.bindField('description')} />
      <AudienceField {...form.bindField('audience')} dueAt={isRecurring ? undefined : form.values.dueAt} />
      <RadioField {...form.bindField('isRecurring')} label="Repeat" options={REPEAT_OPTIONS} />
      {isRecurring ? <TimingFields form={form} /> : <DateTimeField {...form.bindField('dueAt')} label="Due" />}
      <PriorityField {...form.bindField('priority')} />
      <TemplateField {...form.bindField('templateId')} />
      <AutoAcceptField {...form.bindField('autoAccept')} />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

export function NewScheduleScreen(): ReactNode {
  return <NewTaskScreen isInitiallyRecurring />;
}
