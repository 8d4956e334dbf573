import { setImmediate } from 'node:timers/promises';
import { ProblemError } from '@trm/domain/errors';
import { StorageFullError } from '@trm/sync/storage';
import { sumBy } from 'es-toolkit';
import { checkCache } from './cache-checks';
import { checkCommands, isApplied } from './command-checks';
import { ENVIRONMENT_STEPS } from './environment-steps';
import { REQUEST_STEPS } from './request-steps';
import { createScenario, type Scenario } from './scenario';
import type { SimulationServer } from './server';
import { loadServerRecords } from './server-records';
import { TASK_STEPS } from './task-steps';

const STEPS = [...TASK_STEPS, ...REQUEST_STEPS, ...ENVIRONMENT_STEPS];

export interface SimulationResult {
  /** One message per broken invariant. */
  violations: string[];
  commandCount: number;
  appliedCount: number;
  faultCount: number;
}

/** Runs a step that is possible now. It does not wait for a command's request, so the devices' requests interleave. */
async function runStep(scenario: Scenario, stepIndex: number): Promise<void> {
  const { devices, random } = scenario;
  for (const device of devices) if (device.storage.hasCrashed) device.restartApp();
  const context = { ...scenario, device: random.pickItem(devices), marker: `[step ${stepIndex}]` };
  try {
    await random.pickWeightedItem(STEPS).run(context);
    await setImmediate();
  } catch (error) {
    if (!(error instanceof ProblemError || error instanceof StorageFullError)) throw error;
    await runStep(scenario, stepIndex);
  }
}

/** Ends every fault, then lets each device send its queue and pull. */
async function convergeDevices({ devices }: Scenario): Promise<void> {
  for (const device of devices) {
    const { network, storage } = device;
    network.hasFaults = false;
    network.setConnected(true);
    if (storage.hasCrashed) device.restartApp();
    storage.writesUntilCrash = Infinity;
    storage.capacity = Infinity;
  }
  await Promise.all(devices.map(({ client }) => client.syncNow()));
  await Promise.all(devices.map(({ network }) => network.deliverDelayedRequests()));
  await Promise.all(devices.map(({ client }) => client.syncNow()));
}

export async function runSimulation(
  server: SimulationServer,
  seed: number,
  stepCount: number,
): Promise<SimulationResult> {
  const scenario = await createScenario(server, seed);
  const { devices } = scenario;
  try {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await runStep(scenario, stepIndex);
    await convergeDevices(scenario);

    const serverRecords = await loadServerRecords(scenario);
    const violations: string[] = [];
    for (const device of devices) {
      const messages = [...checkCommands(device, serverRecords), ...(await checkCache(server, device, serverRecords))];
      violations.push(...messages.map((message) => `${device.identity.name}: ${message}`));
    }
    return {
      violations,
      commandCount: sumBy(devices, ({ dispatchedEntries }) => dispatchedEntries.length),
      appliedCount: sumBy(
        devices,
        (device) => device.dispatchedEntries.filter((entry) => isApplied(device, entry)).length,
      ),
      faultCount: sumBy(devices, ({ network }) => network.faultCount),
    };
  } finally {
    for (const { client } of devices) client.stop();
  }
}
