import { createId } from '../support/records';
import { UID } from '../support/syncDevice';
import { ERASABLE_TARGET, TARGETS } from './schedule';
import { InjectedFault } from './simulatedDevice';

/** Shows the teacher the record as the device holds it. */
async function openRecord(world, deviceIndex, targetIndex) {
  const { device } = world.devices[deviceIndex];
  const target = TARGETS[targetIndex];
  const oracle = world.oracles[targetIndex];
  const record = await device.getRecord(target.reference);
  oracle.noteSeen(device, record);
  return { device, target, oracle, record };
}

/** Resolves with whether `write` was committed. Only an injected fault may make it fail. */
async function isCommitted(write) {
  try {
    await write;
    return true;
  } catch (error) {
    if (!(error instanceof InjectedFault)) throw error;
    return error.message === 'crashAfterCommit';
  }
}

function createUniqueValue(world, field) {
  const count = ++world.valueCount;
  if (field === 'value') return count / 4;
  if (field === 'materialIds') return createId();
  if (field === 'deletedAt') return new Date(count).toISOString();
  return `${field} ${count}`;
}

/** The effect of each step type of a schedule. */
export const STEP_HANDLERS = {
  async editField(world, { deviceIndex, targetIndex, fieldIndex }) {
    const { device, target, oracle, record } = await openRecord(world, deviceIndex, targetIndex);
    const isLive = record?.deletedAt === null;
    // An empty cell takes a value before it takes a comment.
    const field = !isLive && target.fields.includes('value') ? 'value' : target.fields[fieldIndex];
    const value = createUniqueValue(world, field);
    const patch =
      field === 'materialIds'
        ? { materialIds: [...(isLive ? record.materialIds : []), value] }
        : { [field]: value };
    if (await isCommitted(device.saveChanges(target.buildUpsert(patch)))) {
      oracle.noteSaved(device, record, field, value);
    }
  },

  async editDuringUpload(world, step) {
    const device = world.devices[step.deviceIndex];
    await device.advanceToUpload();
    await device.restartAfterCrash();
    await STEP_HANDLERS.editField(world, step);
    await device.finishCycle();
  },

  async toggleDeleted(world, { deviceIndex, targetIndex }) {
    const { device, target, oracle, record } = await openRecord(world, deviceIndex, targetIndex);
    if (!record) return;
    const deletedAt = record.deletedAt ? null : createUniqueValue(world, 'deletedAt');
    if (!(await isCommitted(device.patchRecord(target.reference, { deletedAt })))) return;
    if (deletedAt) oracle.noteSaved(device, record, 'deletedAt', deletedAt);
    else oracle.noteRestored(device);
  },

  async resolveConflict(world, { deviceIndex, targetIndex, resolution }) {
    const { device, target, oracle, record } = await openRecord(world, deviceIndex, targetIndex);
    const conflict = record?.conflicts?.at(-1);
    if (!conflict) return;
    const write = device.session.records.resolveConflict(target.reference, conflict.id, resolution);
    if (await isCommitted(write)) oracle.noteResolved(record, conflict, resolution);
  },

  async eraseRecord(world, { deviceIndex }) {
    const targetIndex = TARGETS.indexOf(ERASABLE_TARGET);
    const { device, target, oracle, record } = await openRecord(world, deviceIndex, targetIndex);
    if (record && (await isCommitted(device.eraseRecord(target.reference)))) {
      oracle.noteErased(device);
    }
  },

  async finishCycle({ devices }, { deviceIndex }) {
    await devices[deviceIndex].startCycle();
    await devices[deviceIndex].finishCycle();
  },

  async advanceCycle({ devices }, { deviceIndex, callCount, fault }) {
    await devices[deviceIndex].startCycle();
    for (let index = 0; index < callCount; index++) await devices[deviceIndex].answerCall();
    await devices[deviceIndex].answerCall(fault);
  },

  async disturbUpload({ devices }, { deviceIndex, fault }) {
    const device = devices[deviceIndex];
    await device.advanceToUpload();
    await device.answerCall(fault);
    await device.finishCycle('unavailable');
  },

  async deliverHungCalls({ devices }) {
    for (const deliverCall of devices.flatMap(({ hungCalls }) => hungCalls.splice(0))) {
      await deliverCall().catch(() => undefined);
    }
  },

  scheduleStorageFault({ devices }, { deviceIndex, commitCount, fault }) {
    devices[deviceIndex].storageFault = { commitCount, fault };
  },

  crashDevice({ devices }, { deviceIndex }) {
    devices[deviceIndex].hasCrashed = true;
  },

  setOnline({ devices }, { deviceIndex, isOnline }) {
    devices[deviceIndex].device.ports.network.setOnline(isOnline);
  },

  skewClock({ devices }, { deviceIndex, durationMs }) {
    devices[deviceIndex].device.ports.clock.advance(durationMs);
  },

  advanceTime({ devices }, { durationMs }) {
    for (const { device } of devices) device.ports.clock.advance(durationMs);
  },

  createBackup(world) {
    world.backup = world.remote.createBackup(UID);
  },

  /** The downtime of a restore fails all open requests. Without a backup, the server is emptied. */
  async restoreBackup({ devices, remote, backup }) {
    for (const device of devices) {
      await device.finishCycle('unavailable');
      device.hungCalls.length = 0;
    }
    remote.restoreBackup(UID, backup);
  },
};
