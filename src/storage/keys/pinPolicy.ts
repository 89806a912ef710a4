import type { SecureStoragePort } from '../../ports/sessionPorts';

export interface PinPolicy {
  minLength: number;
  isNumeric: boolean;
}

export type PinProblem = 'tooShort' | 'notNumeric' | 'predictable';

/** Without a hardware keystore, the PIN alone resists guessing on a copy of the device's files. */
export function getPinPolicy({
  isHardwareBacked,
}: Pick<SecureStoragePort, 'isHardwareBacked'>): PinPolicy {
  return isHardwareBacked ? { minLength: 6, isNumeric: true } : { minLength: 10, isNumeric: false };
}

export function findPinProblem(pin: string, policy: PinPolicy): PinProblem | null {
  if (policy.isNumeric && !/^\d*$/.test(pin)) return 'notNumeric';
  if ([...pin].length < policy.minLength) return 'tooShort';
  const isDigitSequence = '01234567890'.includes(pin) || '09876543210'.includes(pin);
  return isDigitSequence || new Set(pin).size === 1 ? 'predictable' : null;
}
