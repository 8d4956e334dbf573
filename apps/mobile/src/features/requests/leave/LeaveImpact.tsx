import { hasOverlap, type DateRange } from '@trm/domain/requests/date-ranges';
import { leaveImpactSchema } from '@trm/domain/requests/leave';
import type { RequestSummary } from '@trm/domain/requests/schemas';
import { orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { formatCount } from '../../../ui/locale';
import { Section } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useMemberName } from '../../members/member-names';
import { useRecord, useTable } from '../../sync/records';
import { useServerQuery } from '../../sync/server-data';
import { formatDateRange } from '../request-text';

const COLLAPSED_ABSENCE_COUNT = 5;

interface LeaveImpactProps {
  request: RequestSummary;
  dateRange: DateRange;
}

function DueTasks({ request }: { request: RequestSummary }): ReactNode {
  const requesterName = useMemberName(request.requesterId);
  const impact = useServerQuery({ path: `/requests/${request.id}/leaveImpact`, schema: leaveImpactSchema });
  if (impact.data) {
    const { dueTaskCount } = impact.data;
    if (dueTaskCount === 0) return <Text>{`${requesterName} has no tasks due.`}</Text>;
    return <Banner tone="warning" message={`${requesterName} has ${formatCount(dueTaskCount, 'task')} due.`} />;
  }
  if (!impact.error) return <Text tone="faint">Counting tasks…</Text>;
  const action = { label: 'Retry', onPress: () => void impact.refetch() };
  return <Banner tone="neutral" title="Tasks not counted" message={impact.error.message} action={action} />;
}

function AbsentColleagues({ request, dateRange }: LeaveImpactProps): ReactNode {
  const members = useTable('member');
  const requesterSiteIds = useRecord('member', request.requesterId)?.siteIds ?? [];
  const [isExpanded, setIsExpanded] = useState(false);

  const absences = [...useTable('absence').values()].flatMap((absence) => {
    const member = members.get(absence.memberId);
    if (!member?.active || !hasOverlap(absence, dateRange)) return [];
    return [{ ...absence, name: member.name, isSameSite: member.siteIds.some((id) => requesterSiteIds.includes(id)) }];
  });
  if (absences.length === 0) return <Text>Nobody else is off.</Text>;

  const sortedAbsences = orderBy(absences, ['isSameSite', 'startDate'], ['desc', 'asc']);
  const shownAbsences = isExpanded ? sortedAbsences : sortedAbsences.slice(0, COLLAPSED_ABSENCE_COUNT);
  return (
    <Column gap="xs" role="group" aria-label="Also off">
      <Text variant="titleSmall">Also off</Text>
      {shownAbsences.map((absence) => (
        <Text key={absence.id}>
          {`${absence.name}${absence.isSameSite ? ' (same site)' : ''}: ${formatDateRange(absence)}`}
        </Text>
      ))}
      {shownAbsences.length < absences.length && (
        <Row>
          <Button variant="text" label={`Show all ${absences.length}`} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
    </Column>
  );
}

/** What an approver weighs before granting leave. */
export function LeaveImpact(props: LeaveImpactProps): ReactNode {
  return (
    <Section title="On these days">
      <DueTasks request={props.request} />
      <AbsentColleagues {...props} />
    </Section>
  );
}
