import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useServices } from '../../services';
import { queueAtom } from '../sync/client';

const queueSizeAtom = atom((get) => get(queueAtom).length);

/** Leaves a breadcrumb whenever the size of the outgoing queue changes. */
export function QueueBreadcrumbs(): null {
  const { monitor } = useServices();
  const size = useAtomValue(queueSizeAtom);
  useEffect(() => monitor.leaveBreadcrumb({ type: 'queue-size', size }), [monitor, size]);
  return null;
}
