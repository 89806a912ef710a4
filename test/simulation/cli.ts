import { parseArgs } from 'node:util';

import { DEFAULT_SEED, runSimulation } from './simulation';

async function main() {
  const { values } = parseArgs({
    options: {
      runs: { type: 'string', default: '1000' },
      seed: { type: 'string', default: String(DEFAULT_SEED) },
    },
  });
  const [runCount, seed] = [Number(values.runs), Number(values.seed)];
  if (!Number.isInteger(runCount) || runCount < 1 || !Number.isInteger(seed)) {
    throw new Error('--runs must be a positive integer and --seed an integer.');
  }

  const { stepCount, writeCount, conflictCount } = await runSimulation({ runCount, seed });
  console.log(
    `${runCount} schedules passed with seed ${seed}: ${stepCount} steps, ` +
      `${writeCount} writes, ${conflictCount} conflict entries.`,
  );
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
