import { scheduleSchema, type Schedule } from '@trm/domain/schedules/schemas';
import { getAudience } from '@trm/domain/schedules/task-draft';
import type { Audience } from '@trm/domain/sites/audience';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { useInputForm } from '../../ui/input-form';
import { goBack, Screen } from '../../ui/Screen';
import { assigneeOptionsAtom } from '../members/member-names';
import { siteOptionsAtom } from '../sites/site-options';
import { OnlineActionBar } from '../sync/OnlineActionBar';
import { useOnlineWrite } from '../sync/server-data';
import { AudienceField } from '../tasks/AudienceField';
import { AutoAcceptField, DescriptionField, PriorityField, TemplateField, TitleField } from '../tasks/content-fields';
import { getSchedulePath } from './schedule-data';
import { parseScheduleValues, type ScheduleValues } from './schedule-values';
import { ScheduleLoader } from './ScheduleLoader';
import { TimingFields } from './TimingFields';

/** Drops what `AudienceField` could not deselect: unassignable members, and sites once none is open. */
function useEditableAudience(audience: Audience): Audience {
  const assignableIds = new Set(useAtomValue(assigneeOptionsAtom).map(({ value }) => value));
  const hasOpenSites = useAtomValue(siteOptionsAtom).length > 0;
  if (audience.type !== 'members') return hasOpenSites ? audience : { type: 'members', memberIds: [] };
  return { ...audience, memberIds: audience.memberIds.filter((id) => assignableIds.has(id)) };
}

function EditScheduleForm({ schedule }: { schedule: Schedule }): ReactNode {
  const writeOnline = useOnlineWrite();
  const audience = useEditableAudience(getAudience(schedule.taskDraft));
  const form = useInputForm<ScheduleValues, Schedule>({
    initialValues: { ...schedule, ...schedule.taskDraft, audience },
    onSubmit: (values, idempotencyKey) =>
      writeOnline({
        method: 'PATCH',
        path: getSchedulePath(schedule.id),
        body: parseScheduleValues(values),
        idempotencyKey,
        schema: scheduleSchema,
      }),
    onSuccess: goBack,
  });
  return (
    <Screen title="Edit schedule" footer={<OnlineActionBar form={form} submitLabel="Save" />}>
      <Banner tone="neutral" message="Changes apply to future tasks. Tasks already made stay as they are." />
      <TitleField {...form.bindField('title')} />
      <DescriptionField {...form.bindField('description')} />
      <AudienceField {...form.bindField('audience')} />
      <TimingFields form={form} scheduleId={schedule.id} />
      <PriorityField {...form.bindField('priority')} />
      <TemplateField {...form.bindField('templateId')} />
      <AutoAcceptField {...form.bindField('autoAccept')} />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

export function EditScheduleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScheduleLoader scheduleId={id}>{(schedule) => <EditScheduleForm schedule={schedule} />}</ScheduleLoader>;
}
