/** A clock that runs at normal speed and can be moved. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs).toISOString(),
    advanceBy: (milliseconds: number) => (offsetMs += milliseconds),
    setNow: (instant: string) => (offsetMs = Date.parse(instant) - Date.now()),
    reset: () => (offsetMs = 0),
  };
}
