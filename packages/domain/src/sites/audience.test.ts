import { expect, test } from 'vitest';
import { buildMember } from '../../test/builders';
import { resolveAudience } from './audience';

const MEMBERS = [
  buildMember({ id: 'lead', siteIds: ['north', 'south'] }),
  buildMember({ id: 'staff', siteIds: ['south'] }),
  buildMember({ id: 'deactivated', siteIds: ['south'], active: false }),
  buildMember({ id: 'approver', siteIds: ['south'], roles: ['approver'] }),
  buildMember({ id: 'unselected', siteIds: ['west'] }),
];
const SITES = [
  { id: 'north', leadId: 'lead' },
  { id: 'south', leadId: 'lead' },
  { id: 'west', leadId: 'unselected' },
];

const listRecipients = (audience) =>
  resolveAudience(audience, MEMBERS, SITES).map(({ member, site }) => [member.id, site?.id]);

test('the lead of two sites gets a task for each', () => {
  expect(listRecipients({ type: 'site_leads', siteIds: ['north', 'south'] })).toEqual([
    ['lead', 'north'],
    ['lead', 'south'],
  ]);
});

test('every assignable member of the sites gets one task', () => {
  expect(listRecipients({ type: 'site_members', siteIds: ['north', 'south'] })).toEqual([
    ['lead', 'north'],
    ['staff', 'south'],
  ]);
});

test('a member who is named twice gets one task', () => {
  expect(listRecipients({ type: 'members', memberIds: ['staff', 'staff'] })).toEqual([['staff', undefined]]);
});
