import { startIdleTimer } from '../../../src/store/session/idleTimer';
import { createTestDevicePorts } from '../../support/devicePorts';

const TIMEOUT_MS = 60_000;

function startTimer({ pausesTimers = false } = {}) {
  const ports = createTestDevicePorts();
  const clock = pausesTimers ? { ...ports.clock, startTimer: () => () => {} } : ports.clock;
  const onIdle = jest.fn();
  const timer = startIdleTimer({ ...ports, clock }, () => TIMEOUT_MS, onIdle);
  return { ...ports, onIdle, timer };
}

describe('the idle timer', () => {
  it('fires once after the timeout', () => {
    const { clock, onIdle } = startTimer();
    clock.advance(TIMEOUT_MS);
    clock.advance(TIMEOUT_MS);
    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  it('is reset by each activity', () => {
    const { clock, onIdle, timer } = startTimer();
    clock.advance(TIMEOUT_MS - 1);
    timer.recordActivity();
    clock.advance(TIMEOUT_MS - 1);
    expect(onIdle).not.toHaveBeenCalled();
  });

  it('counts the time in the background, where timers pause', () => {
    const { clock, lifecycle, onIdle } = startTimer({ pausesTimers: true });
    lifecycle.setForeground(false);
    clock.advance(TIMEOUT_MS);
    lifecycle.setForeground(true);
    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  it('is not reset by the first input after the device slept', () => {
    const { clock, onIdle, timer } = startTimer({ pausesTimers: true });
    clock.advance(TIMEOUT_MS);
    timer.recordActivity();
    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  it('is not postponed by setting the clock back', () => {
    const { clock, lifecycle, onIdle } = startTimer();
    clock.advance(-10 * TIMEOUT_MS);
    lifecycle.setForeground(true);
    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  it('does not fire after it was stopped', () => {
    const { clock, onIdle, timer } = startTimer();
    timer.stop();
    clock.advance(TIMEOUT_MS);
    timer.recordActivity();
    expect(onIdle).not.toHaveBeenCalled();
  });
});
