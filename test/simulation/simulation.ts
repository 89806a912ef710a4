import fc from 'fast-check';
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { deleteLocalDatabase } from '../../src/sync/dataSession';
import { createMemoryRemote } from '../support/memoryRemote';
import { nodeCrypto } from '../support/sessionPorts';
import { openDevice, syncDevices, UID } from '../support/syncDevice';
import { RecordOracle } from './oracle';
import { DEVICE_COUNT, schedule, TARGETS } from './schedule';
import { SimulatedDevice } from './simulatedDevice';
import { STEP_HANDLERS } from './steps';

export const DEFAULT_SEED = 1;

/** Runs `runCount` random schedules. Rejects with the shrunk schedule that breaks an invariant. */
export async function runSimulation({ runCount, seed = DEFAULT_SEED }) {
  const totals = { stepCount: 0, writeCount: 0, conflictCount: 0 };
  const property = fc.asyncProperty(schedule, async (steps) => {
    const { writeCount, conflictCount } = await runSchedule(steps);
    totals.stepCount += steps.length;
    totals.writeCount += writeCount;
    totals.conflictCount += conflictCount;
  });
  await fc.assert(property, { numRuns: runCount, seed, includeErrorInReport: true });
  return totals;
}

/** Replica ids break ties between edits, so a schedule is reproducible only if they are. */
function createReproducibleCrypto() {
  let callCount = 0;
  const createRandomBytes = (byteCount) =>
    Uint8Array.from(
      createHash('sha256').update(String(callCount++)).digest().subarray(0, byteCount),
    );
  return { ...nodeCrypto, createRandomBytes };
}

async function runSchedule(steps) {
  const remote = createMemoryRemote();
  const crypto = createReproducibleCrypto();
  const oracles = TARGETS.map(() => new RecordOracle());
  const world = { remote, oracles, devices: [], backup: undefined, valueCount: 0 };
  // The last device takes no part in the schedule, so it ends with what the server holds.
  for (let index = 0; index <= DEVICE_COUNT; index++) {
    world.devices.push(new SimulatedDevice(await openDevice(remote, { crypto })));
  }

  try {
    for (const step of steps) {
      await STEP_HANDLERS[step.type](world, step);
      for (const device of world.devices) await device.restartAfterCrash();
    }
    await syncWithoutFaults(world.devices);
    return { writeCount: world.valueCount, conflictCount: await assertInvariants(world) };
  } finally {
    for (const { device } of world.devices) await deleteLocalDatabase(device.ports, UID);
  }
}

async function syncWithoutFaults(devices) {
  for (const simulated of devices) {
    simulated.storageFault = null;
    simulated.device.ports.network.setOnline(true);
    await simulated.finishCycle();
    simulated.device.interceptRemote = null;
  }
  await syncDevices(...devices.map(({ device }) => device));
}

/** Returns the number of conflict entries. */
async function assertInvariants({ devices: simulatedDevices, oracles }) {
  const devices = simulatedDevices.map(({ device }) => device);
  const conflictKeys = [];

  for (const [index, { reference }] of TARGETS.entries()) {
    const [record, ...copies] = await Promise.all(
      devices.map((device) => device.getRecord(reference)),
    );
    for (const copy of copies) assert.deepEqual(copy, record);

    const history = await devices[0].session.sync.loadHistory(reference.table, reference.id);
    oracles[index].noteSeen(devices[0], record);
    oracles[index].assertNothingLost(record);
    oracles[index].assertNothingReturned(
      record,
      history.map((entry) => entry.record),
    );
    oracles[index].assertNoFalseConflict(record);
    conflictKeys.push(...(record?.conflicts ?? []).map(({ id }) => `${reference.id}/${id}`));
  }

  for (const device of devices) {
    const { pendingCount, lastError, quarantinedCount, conflictNotices } = device.getStatus();
    assert.deepEqual([pendingCount, lastError, quarantinedCount], [0, null, 0]);
    const noticeKeys = conflictNotices.map(
      ({ record, conflictId }) => `${record.id}/${conflictId}`,
    );
    const announcedKeys = conflictKeys.filter((key) => noticeKeys.includes(key));
    assert.deepEqual(noticeKeys.sort(), announcedKeys.sort(), 'A notice is doubled or obsolete');
  }
  return conflictKeys.length;
}
