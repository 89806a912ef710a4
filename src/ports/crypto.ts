/** AES-256-GCM under one key. The sealed layout is nonce (12 bytes), ciphertext, tag (16 bytes). */
export interface Cipher {
  /** Encrypts with a fresh random nonce. */
  encrypt(plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if `sealed` or `associatedData` fails authentication. */
  decrypt(sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
}

export interface Argon2Parameters {
  memoryKiB: number;
  passes: number;
  parallelism: number;
}

export interface CryptoPort {
  createRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  createCipher(key: Uint8Array): Promise<Cipher>;
  /** Derives 32 bytes with Argon2id. */
  deriveKey(secret: string, salt: Uint8Array, parameters: Argon2Parameters): Promise<Uint8Array>;
}
