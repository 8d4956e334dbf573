import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import { z } from 'zod';
import { SimulationServer } from './server';
import { runSimulation } from './simulation';

const positiveIntegerSchema = z.coerce.number().int().positive();
const optionsSchema = z.strictObject({
  seed: z.coerce.number().int().default(1),
  seeds: positiveIntegerSchema.default(1),
  steps: positiveIntegerSchema.default(500),
});

const { values } = parseArgs({
  options: { seed: { type: 'string' }, seeds: { type: 'string' }, steps: { type: 'string' } },
  strict: false,
});
const { data: options } = optionsSchema.safeParse(values);
if (!options) {
  console.error('Usage: npm run simulate -- [--seed FIRST_SEED] [--seeds SEED_COUNT] [--steps STEP_COUNT]');
  process.exit(2);
}

const server = await SimulationServer.start();
let failedSeedCount = 0;
try {
  for (const seed of range(options.seed, options.seed + options.seeds)) {
    const startedAtMs = Date.now();
    const { violations, commandCount, appliedCount, faultCount } = await runSimulation(server, seed, options.steps);
    console.log(
      `Seed ${seed}: ${commandCount} commands, ${appliedCount} applied, ${faultCount} network faults, ${Date.now() - startedAtMs} ms`,
    );
    for (const violation of violations) console.error(`  ${violation}`);
    if (violations.length > 0) failedSeedCount++;
  }
} finally {
  await server.stop();
}
console.log(`${options.seeds - failedSeedCount} of ${options.seeds} seeds of ${options.steps} steps are clean`);
process.exitCode = failedSeedCount > 0 ? 1 : 0;
