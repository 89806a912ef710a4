import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { EDIT_DEBOUNCE_MS } from '../../../src/sync/syncTriggers';
import { failRemoteCalls, openDevice, recordRemoteCalls } from '../../support/syncDevice';

const MINUTE_MS = 60_000;

let device, ports, calls;

/** The test ports resolve in microtasks, so every started cycle has ended after this. */
function advanceClock(durationMs) {
  ports.clock.advance(durationMs);
  return flushMicrotasks();
}

async function startSync() {
  device.session.sync.start();
  await flushMicrotasks();
}

const countCalls = (methodName) => calls.filter(({ method }) => method === methodName).length;

beforeEach(async () => {
  device = await openDevice();
  ports = device.ports;
  await startSync();
  calls = recordRemoteCalls(device);
});

test('syncs on start', () => {
  expect(device.getStatus().lastSuccessAt).toBe(ports.clock.getNow().toISOString());
});

test('syncs every 5 minutes', async () => {
  for (let minute = 0; minute < 14; minute++) await advanceClock(MINUTE_MS);
  expect(countCalls('getHead')).toBe(2);
});

test('syncs on foreground', async () => {
  ports.lifecycle.setForeground(true);
  await flushMicrotasks();
  expect(countCalls('getHead')).toBe(1);
});

test('syncs on reconnect', async () => {
  ports.network.setOnline(false);
  await device.saveGrade({ value: 2 });
  await advanceClock(MINUTE_MS);
  expect(device.getStatus()).toMatchObject({ isOffline: true, pendingCount: 1 });
  ports.network.setOnline(true);
  await flushMicrotasks();
  expect(device.getStatus()).toMatchObject({ isOffline: false, pendingCount: 0 });
});

test('uploads edits in quick succession together', async () => {
  for (const value of [1, 2, 3]) {
    await device.saveGrade({ value });
    await advanceClock(EDIT_DEBOUNCE_MS - 1);
  }
  await advanceClock(1);
  expect(countCalls('commitBatch')).toBe(1);
});

test('uploads a fresh edit when the app goes to the background', async () => {
  await device.saveGrade({ value: 2 });
  ports.lifecycle.setForeground(false);
  await flushMicrotasks();
  expect(countCalls('commitBatch')).toBe(1);
});

test('does nothing after the session is closed', async () => {
  await device.saveGrade({ value: 2 });
  await device.session.close();
  ports.lifecycle.setForeground(true);
  await advanceClock(60 * MINUTE_MS);
  expect(calls).toEqual([]);
});

test('a hung server call blocks neither saving nor closing', async () => {
  device.interceptRemote = () => new Promise(() => {});
  await advanceClock(5 * MINUTE_MS);
  await device.saveGrade({ value: 2 });
  await device.restart();
  expect(device.getStatus().pendingCount).toBe(1);
});

describe('after two failed attempts and a restart', () => {
  beforeEach(async () => {
    await device.saveGrade({ value: 2 });
    failRemoteCalls(device, 'unavailable');
    await device.sync();
    await device.sync();
    await device.restart();
    device.interceptRemote = null;
  });

  test('the retry waits for the end of the back-off', async () => {
    await startSync();
    await advanceClock(2 * MINUTE_MS - 1);
    expect(device.getStatus().pendingCount).toBe(1);
    await advanceClock(1);
    expect(device.getStatus().pendingCount).toBe(0);
  });

  test('a clock set back by a day does not prolong the back-off', async () => {
    await advanceClock(-24 * 60 * MINUTE_MS);
    await startSync();
    expect(device.getStatus().pendingCount).toBe(0);
  });
});
