import { afterAll, beforeAll, expect, test } from 'vitest';
import { SimulationServer } from './server';
import { runSimulation } from './simulation';

let server: SimulationServer;
beforeAll(async () => {
  server = await SimulationServer.start();
});
afterAll(() => server.stop());

test.each([1, 2, 3])('seed %i breaks no invariant', async (seed) => {
  const { violations, appliedCount, faultCount } = await runSimulation(server, seed, 150);

  expect(violations).toEqual([]);
  expect(appliedCount).toBeGreaterThan(0);
  expect(faultCount).toBeGreaterThan(0);
});
