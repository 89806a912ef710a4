import type { AuthPort } from './auth';
import type { CryptoPort } from './crypto';

/** The document `users/{uid}/keys/main`. */
export interface KeyDocument {
  keyId: string;
  /** The user key, wrapped by the recovery code. */
  wrapped: Uint8Array;
}

export interface KeyServerPort {
  /** Resolves with null only if the server confirms that the document does not exist. */
  readKey(uid: string): Promise<KeyDocument | null>;
  /** Rejects if the server holds a document with another `keyId`. */
  writeKey(uid: string, document: KeyDocument): Promise<void>;
}

/** Small values that never leave the device. A name consists of letters, digits, ".", "-", "_". */
export interface SecureStoragePort {
  /** Whether the device's keystore protects the values against a copy of the app's files. */
  isHardwareBacked: boolean;
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

/** Secure storage that releases a value only after a fingerprint or face check. */
export interface BiometricStoragePort {
  isAvailable(): Promise<boolean>;
  /**
   * Rejects if the check fails or is cancelled. Resolves with null if the value is missing or was
   * invalidated by a change of the enrolled biometrics.
   */
  getItem(name: string, prompt: string): Promise<string | null>;
  setItem(name: string, value: string, prompt: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

export interface ScreenPrivacyPort {
  hideInAppSwitcher(): Promise<void>;
}

export interface TextPrinterPort {
  /** Opens the system's print dialog for one page of plain text. */
  printText(text: string): Promise<void>;
}

export interface SessionPorts {
  crypto: CryptoPort;
  auth: AuthPort;
  keyServer: KeyServerPort;
  secureStorage: SecureStoragePort;
  biometricStorage: BiometricStoragePort;
  screenPrivacy: ScreenPrivacyPort;
  textPrinter: TextPrinterPort;
}
