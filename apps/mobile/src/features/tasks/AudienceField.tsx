import { resolveAudience, type Audience } from '@trm/domain/sites/audience';
import { uniq } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { RadioField, type Option } from '../../ui/choices';
import type { FieldBinding } from '../../ui/input-form';
import { MultiSelectField } from '../../ui/SelectField';
import { assigneeOptionsAtom } from '../members/member-names';
import { LeaveWarning, type DueTimeProps } from '../requests/leave/LeaveWarning';
import { siteOptionsAtom } from '../sites/site-options';
import { useTable } from '../sync/records';

const AUDIENCE_TYPE_OPTIONS: Option<Audience['type']>[] = [
  { value: 'members', label: 'People' },
  { value: 'site_leads', label: 'Site leads' },
  { value: 'site_members', label: 'Everyone at sites' },
];

export function AudienceField({
  value: audience,
  error,
  onChange,
  dueAt,
}: FieldBinding<Audience> & DueTimeProps): ReactNode {
  const assigneeOptions = useAtomValue(assigneeOptionsAtom);
  const siteOptions = useAtomValue(siteOptionsAtom);
  const recipients = resolveAudience(audience, [...useTable('member').values()], [...useTable('site').values()]);

  const changeType = (type: Audience['type']): void => {
    if (type === audience.type) return;
    onChange(
      type === 'members'
        ? { type, memberIds: [] }
        : { type, siteIds: audience.type === 'members' ? [] : audience.siteIds },
    );
  };

  return (
    <>
      {siteOptions.length > 0 && (
        <RadioField label="Send to" options={AUDIENCE_TYPE_OPTIONS} value={audience.type} onChange={changeType} />
      )}
      {audience.type === 'members' ? (
        <MultiSelectField
          label="Assignee"
          placeholder="Choose one or more people"
          hint={audience.memberIds.length > 1 ? 'Each person gets their own task.' : undefined}
          options={assigneeOptions}
          value={audience.memberIds}
          error={error}
          onChange={(memberIds) => onChange({ ...audience, memberIds })}
        />
      ) : (
        <MultiSelectField
          label="Sites"
          placeholder="Choose sites"
          hint="Each person gets their own task."
          options={siteOptions}
          value={audience.siteIds}
          error={error}
          onChange={(siteIds) => onChange({ ...audience, siteIds })}
        />
      )}
      <LeaveWarning memberIds={uniq(recipients.map(({ member }) => member.id))} dueAt={dueAt} />
    </>
  );
}
