import type { DevicePorts } from '../../ports/device';
import type { SessionPorts } from '../../ports/sessionPorts';

export type KeyPorts = Pick<
  SessionPorts & DevicePorts,
  'crypto' | 'keyServer' | 'secureStorage' | 'biometricStorage' | 'clock'
>;
