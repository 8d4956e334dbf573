import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { getDatePart } from '@trm/domain/requests/date-ranges';
import type { RequestActionType } from '@trm/domain/requests/schemas';
import { canPerformRequestAction } from '@trm/domain/requests/transitions';
import { sortBy } from 'es-toolkit';
import { pickAvailableItem, type Step, type StepContext } from './step';

// Few enough that leave often overlaps.
const LEAVE_DATE_COUNT = 10;

function createRequest({ device, random, marker }: StepContext): void {
  const { tables } = device.client.getState();
  const requestType = pickAvailableItem(random, sortBy([...tables.requestType.values()], ['name']));
  const [textField] = tables.template.get(requestType.templateId)?.fields ?? [];
  const leaveDate = getDatePart(
    addMilliseconds(new Date().toISOString(), random.drawInteger(LEAVE_DATE_COUNT) * DAY_MS),
  );
  const action = {
    type: 'create' as const,
    typeId: requestType.id,
    values: textField && { [textField.id]: marker },
    ...(requestType.hasAmount && { amount: '12.50' }),
    ...(requestType.hasDateRange && { startDate: leaveDate, endDate: leaveDate }),
  };
  device.dispatchCommand({ kind: 'request', recordId: randomUUID(), action }, { title: marker });
}

function createActionStep(weight: number, type: RequestActionType): Step {
  const dispatchAction = ({ device, random, marker }: StepContext): void => {
    const actor = device.getActor();
    const requests = [...device.client.getState().tables.request.values()].filter((request) =>
      canPerformRequestAction(actor, request, type),
    );
    const { id } = pickAvailableItem(random, sortBy(requests, ['createdAt']));
    device.dispatchCommand({ kind: 'request', recordId: id, action: { type, comment: marker } }, { title: marker });
  };
  return { weight, run: dispatchAction };
}

export const REQUEST_STEPS: Step[] = [
  { weight: 25, run: createRequest },
  createActionStep(25, 'approve'),
  createActionStep(20, 'reject'),
  createActionStep(10, 'withdraw'),
];
