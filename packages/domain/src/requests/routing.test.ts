import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMember } from '../../test/builders';
import { ROLES } from '../members/schemas';
import { selectRoute } from './routing';

const MEMBERS = [
  buildMember({ id: 'ana', name: 'Ana' }),
  buildMember({ id: 'maria', name: 'Maria', roles: ['admin'] }),
  buildMember({ id: 'omar', name: 'Omar', roles: ['approver'] }),
  buildMember({ id: 'priya', name: 'Priya', roles: ['approver'] }),
  buildMember({ id: 'leo', name: 'Leo', roles: ['approver'], active: false }),
];

function computeRoute({ requesterId = 'ana', approverId = null, approverIds = [], absentIds = [], members = MEMBERS }) {
  return selectRoute({ requesterId, approverId }, { approverIds }, { members, absentMemberIds: new Set(absentIds) });
}

test.for([
  ['the first listed approver', { approverIds: ['priya', 'omar'] }, 'priya'],
  ['past the requester', { requesterId: 'priya', approverIds: ['priya', 'omar'] }, 'omar'],
  ['past a deactivated approver', { approverIds: ['leo', 'omar'] }, 'omar'],
  ['past a member without the role', { approverIds: ['ana', 'omar'] }, 'omar'],
  ['an admin if no listed approver qualifies', { requesterId: 'priya', approverIds: ['priya'] }, 'maria'],
  ['nobody for a sole admin', { requesterId: 'maria' }, null],
  ['the first approver if everyone is on leave', { approverIds: ['priya'], absentIds: ['priya', 'maria'] }, 'priya'],
])('routing selects %s', ([, scenario, expectedApproverId]) => {
  expect(computeRoute(scenario).approverId).toBe(expectedApproverId);
});

test('the note names the approvers who were skipped for leave', () => {
  expect(computeRoute({ approverIds: ['priya', 'omar'], absentIds: ['priya', 'omar'] }).note).toBe(
    'Sent to Maria because Priya and Omar are on leave',
  );
});

test('a further admin does not take over a request', () => {
  const members = [buildMember({ id: 'ben', roles: ['admin'] }), ...MEMBERS];
  expect(computeRoute({ approverId: 'maria', members }).approverId).toBe('maria');
});

const memberIdsArbitrary = fc.shuffledSubarray(MEMBERS.map(({ id }) => id));
const memberStateArbitrary = fc.record({ active: fc.boolean(), roles: fc.subarray([...ROLES]) });
const scenarioArbitrary = fc.record({
  approverIds: memberIdsArbitrary,
  absentIds: memberIdsArbitrary,
  members: fc.tuple(...MEMBERS.map((member) => memberStateArbitrary.map((state) => ({ ...member, ...state })))),
});

test('a request never goes to its requester or to a deactivated member', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const excludedIds = scenario.members.filter(({ id, active }) => id === 'ana' || !active).map(({ id }) => id);
      expect(excludedIds).not.toContain(computeRoute(scenario).approverId);
    }),
  );
});

test('routing a request again does not move it', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { approverId } = computeRoute(scenario);
      expect(computeRoute({ ...scenario, approverId }).approverId).toBe(approverId);
    }),
  );
});
