import { memoize, uniq } from 'es-toolkit';
import { isAssignable } from '../members/permissions';
import type { Member } from '../members/schemas';
import type { Site } from '../sites/schemas';
import type { Mapping } from './mapping';
import { RowError } from './row-error';
import { normaliseText, quoteText } from './text';

const NAMED_ADDRESS = /[<(] ?([^\s<>()@]+@[^\s<>()]+) ?[>)]$/;
const SURNAME_FIRST = /^([^,]+), ?([^,]+)$/;

export type ImportSite = Pick<Site, 'id' | 'name' | 'code' | 'timezone' | 'leadId'> & Partial<Pick<Site, 'closed'>>;

export interface Directory {
  members: readonly Member[];
  sites: readonly ImportSite[];
}

export interface Assignee {
  member: Member;
  /** The site that the cell named, whose lead `member` is. */
  site?: ImportSite;
}

export type AssigneeResolver = (text: string) => Assignee | RowError;

/** Reduces the spellings of one assignee, such as `Ana <ANA@example.com>` or `Reed, Ana`, to one key. */
export function toAssigneeKey(text: string): string {
  const plainText = normaliseText(text);
  return (NAMED_ADDRESS.exec(plainText)?.[1] ?? plainText).replace(/^mailto:/, '').replace(SURNAME_FIRST, '$2 $1');
}

function listSiteSpellings({ name, code }: ImportSite): string[] {
  return [name, code, `${code} ${name}`, `${code} - ${name}`, `${name} (${code})`];
}

function indexAssignees({ members, sites }: Directory): Map<string, Assignee[]> {
  const assigneesByKey = new Map<string, Assignee[]>();
  const addAssignee = (assignee: Assignee, texts: string[]): void => {
    for (const key of uniq(texts.filter(Boolean).map(toAssigneeKey))) {
      assigneesByKey.set(key, [...(assigneesByKey.get(key) ?? []), assignee]);
    }
  };
  for (const member of members) addAssignee({ member }, [member.id, member.name, member.email ?? '']);
  for (const site of sites) {
    const member = members.find(({ id }) => id === site.leadId);
    if (member) addAssignee({ member, site }, listSiteSpellings(site));
  }
  return assigneesByKey;
}

function selectAssignee(text: string, candidates: readonly Assignee[]): Assignee | RowError {
  const activeCandidates = candidates.filter(({ member, site }) => member.active && !site?.closed);
  if (activeCandidates.length > 1) {
    return new RowError('ambiguous-assignee', `${quoteText(text)} matches more than one member or site.`);
  }
  const assignee = activeCandidates[0] ?? candidates[0];
  if (!assignee) return new RowError('unknown-assignee', `No member matches ${quoteText(text)}.`);
  if (assignee.site?.closed) return new RowError('unknown-assignee', `${assignee.site.name} is closed.`);
  if (isAssignable(assignee.member)) return assignee;
  const { name, active } = assignee.member;
  return new RowError('unknown-assignee', `${name} ${active ? 'does not have the assignee role' : 'is deactivated'}.`);
}

/** Resolves a member's id, e-mail address or name, or a site's code or name. `matches` apply where that fails. */
export function createAssigneeResolver(directory: Directory, matches: Mapping['assigneeMatches']): AssigneeResolver {
  const assigneesByKey = indexAssignees(directory);
  const matchedIdsByKey = new Map(matches.map(({ text, memberId }) => [toAssigneeKey(text), memberId]));

  return memoize((text: string) => {
    const key = toAssigneeKey(text);
    if (key === '') return new RowError('unknown-assignee', 'The assignee is blank.');
    const assignee = selectAssignee(text, assigneesByKey.get(key) ?? []);
    const matchedId = matchedIdsByKey.get(key);
    if (!(assignee instanceof RowError) || matchedId === undefined) return assignee;
    return selectAssignee(text, assigneesByKey.get(matchedId) ?? []);
  });
}
