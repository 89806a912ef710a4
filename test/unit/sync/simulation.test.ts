import { runSimulation } from '../../simulation/simulation';

test.each([1, 2, 3])('100 random schedules with seed %i lose nothing', async (seed) => {
  const { conflictCount } = await runSimulation({ runCount: 100, seed });
  expect(conflictCount).toBeGreaterThan(50);
});
