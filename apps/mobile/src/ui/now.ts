import { SECOND_MS } from '@trm/domain/durations';
import { atom, useAtomValue } from 'jotai';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

export const nowAtom = atom(new Date().toISOString());
nowAtom.onMount = (setNow) => {
  const updateNow = (): void => setNow(new Date().toISOString());
  const timer = setInterval(updateNow, TICK_INTERVAL_MS);
  updateNow();
  return () => clearInterval(timer);
};

/** The current instant, updated often enough for a task to turn overdue while it is on screen. */
export function useNow(): string {
  return useAtomValue(nowAtom);
}
