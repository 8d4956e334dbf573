import { SECOND_MS } from '@trm/domain/durations';
import { atom, useAtomValue } from 'jotai';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

export const nowAtom = atom(new Date().toISOString());
nowAtom.onMount = (setNow) => {
  const timer = setInterval(() => setNow(new Date().toISOString()), TICK_INTERVAL_MS);
  // A new value renders every list again, so a recent one is kept.
  setNow((now) => (Math.abs(Date.now() - Date.parse(now)) < TICK_INTERVAL_MS ? now : new Date().toISOString()));
  return () => clearInterval(timer);
};

/** The current instant, updated often enough for a task to turn overdue while it is on screen. */
export function useNow(): string {
  return useAtomValue(nowAtom);
}
