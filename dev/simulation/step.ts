import { NotFoundError } from '@trm/domain/errors';
import type { Device } from './device';
import type { Random } from './random';
import type { Scenario } from './scenario';

export interface StepContext extends Scenario {
  device: Device;
  /** Text that is unique to this step, so that the checks can find what the member typed. */
  marker: string;
}

export interface Step {
  /** How often the step is chosen, relative to the others. */
  weight: number;
  /** Throws a `ProblemError` if the app would not offer or accept the action now. */
  run: (context: StepContext) => void | Promise<void>;
}

export function pickAvailableItem<Item>(random: Random, items: readonly Item[]): Item {
  if (items.length === 0) throw new NotFoundError('record');
  return random.pickItem(items);
}
