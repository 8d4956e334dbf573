import { MINUTE_MS } from '@trm/domain/durations';

const LOCK_NAME = 'tab-in-use';
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
const INTERACTION_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];

/** Home saves its forms as drafts. Any other screen, a dialog or a filled field may hold input that a reload loses. */
function mayHaveUnsavedInput(): boolean {
  if (location.pathname !== '/' || document.querySelector('[role=dialog]')) return true;
  return Array.from(document.querySelectorAll<HTMLInputElement>('input, textarea')).some(({ value }) => value !== '');
}

/** Holds a shared lock from each interaction with this tab until it is idle and a reload would lose nothing. */
export function trackTabUse(): void {
  let releaseLock: (() => void) | undefined;
  let idleTimer: ReturnType<typeof setInterval> | undefined;

  function releaseLockIfSafe(): void {
    if (mayHaveUnsavedInput()) return;
    releaseLock?.();
    releaseLock = undefined;
  }

  function handleInteraction(): void {
    clearInterval(idleTimer);
    idleTimer = setInterval(releaseLockIfSafe, IDLE_TIMEOUT_MS);
    if (releaseLock) return;
    const release = new Promise<void>((resolve) => (releaseLock = resolve));
    void navigator.locks.request(LOCK_NAME, { mode: 'shared' }, () => release);
  }

  for (const type of INTERACTION_EVENTS) window.addEventListener(type, handleInteraction, { capture: true });
}

export function runWhenAllTabsAreIdle(operation: () => void): void {
  void navigator.locks.request(LOCK_NAME, operation);
}
