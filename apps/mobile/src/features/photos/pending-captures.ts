import { atom } from 'jotai';

/** Photos that are still being read, shrunk or stored. A form waits for them before it submits. */
class PendingCaptures {
  private readonly completions = new Set<Promise<void>>();

  async trackCapture(completion: Promise<void>): Promise<void> {
    this.completions.add(completion);
    await completion.finally(() => this.completions.delete(completion));
  }

  /** Resolves with whether every pending photo was stored. */
  async waitForCaptures(): Promise<boolean> {
    const outcomes = await Promise.allSettled([...this.completions]);
    return outcomes.every(({ status }) => status === 'fulfilled');
  }
}

export const pendingCapturesAtom = atom(() => new PendingCaptures());
