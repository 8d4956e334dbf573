import { parseInput } from '@trm/domain/errors';
import { isAssignable } from '@trm/domain/members/permissions';
import {
  siteDetailsSchema,
  siteSchema,
  updateSiteSchema,
  type Site,
  type SiteDetails,
} from '@trm/domain/sites/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { useInputForm } from '../../ui/input-form';
import { TimeZoneField } from '../../ui/region-fields';
import { goBack, Screen } from '../../ui/Screen';
import { MultiSelectField, SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { sortedMembersAtom, toMemberOption } from '../members/member-names';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { OnlineActionBar } from '../sync/OnlineActionBar';
import { useOrganisation, useRecord } from '../sync/records';
import { useOnlineWrite } from '../sync/server-data';
import { CloseSiteButton } from './CloseSiteButton';

/** Edits `site`, or creates one if it is undefined. Saving a closed site reopens it. */
function SiteForm({ site }: { site: Site | undefined }): ReactNode {
  const { timezone } = useOrganisation();
  const members = useAtomValue(sortedMembersAtom);
  const writeOnline = useOnlineWrite();
  // Read once: the cache shows a closing or reopening before this screen has been left.
  const [isClosed] = useState(site?.closed ?? false);
  const form = useInputForm<SiteDetails, Site>({
    initialValues: site ?? { name: '', code: '', timezone, leadId: '', memberIds: [] },
    onSubmit: (values, idempotencyKey, changedValues) =>
      writeOnline({
        method: site ? 'PATCH' : 'POST',
        path: site ? `/sites/${site.id}` : '/sites',
        body: site
          ? parseInput(updateSiteSchema, { ...changedValues, ...(isClosed && { closed: false }) })
          : parseInput(siteDetailsSchema, values),
        idempotencyKey,
        schema: siteSchema,
      }),
    onSuccess: goBack,
  });
  const leadOptions = members
    .filter((member) => isAssignable(member) || member.id === site?.leadId)
    .map(toMemberOption);
  const memberOptions = members.filter(({ id, active }) => active || site?.memberIds.includes(id)).map(toMemberOption);

  return (
    <Screen
      title={site?.name ?? 'New site'}
      headerActions={site && !isClosed && <CloseSiteButton site={site} />}
      footer={<OnlineActionBar form={form} submitLabel={isClosed ? 'Reopen site' : 'Save'} />}
    >
      {isClosed && <Banner tone="neutral" message="This site is closed. Choose its members to reopen it." />}
      <TextField {...form.bindField('name')} label="Name" autoCapitalize="words" />
      <TextField
        {...form.bindField('code')}
        label="Code"
        hint="The shop’s number or short name, as your spreadsheets have it."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TimeZoneField {...form.bindField('timezone')} hint="Schedules and imported dates use this site’s local time." />
      <SelectField
        {...form.bindField('leadId')}
        label="Lead"
        hint="Sees every task at this site, and gets the tasks sent to site leads."
        isSearchable
        options={leadOptions}
      />
      <MultiSelectField
        {...form.bindField('memberIds')}
        label="Members"
        hint="The lead is always a member."
        options={memberOptions}
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

export function SiteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const site = useRecord('site', id);
  return site || id === 'new' ? <SiteForm key={id} site={site} /> : <NotFoundScreen />;
}
