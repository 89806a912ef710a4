import { argon2id } from 'hash-wasm';

import type { CryptoPort } from '../../ports/crypto';

export const computeArgon2id: CryptoPort['deriveKey'] = (secret, salt, parameters) =>
  argon2id({
    password: secret,
    salt,
    memorySize: parameters.memoryKiB,
    iterations: parameters.passes,
    parallelism: parameters.parallelism,
    hashLength: 32,
    outputType: 'binary',
  });
