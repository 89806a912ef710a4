import { base64 } from '@scure/base';
import { z } from 'zod';

import type { SecureStoragePort } from '../../ports/sessionPorts';

/** One JSON value in secure storage. */
export interface SecureItem<T> {
  /** Resolves with null if the value is missing. Rejects if it does not match the schema. */
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
}

/** Bytes in memory, base 64 in storage. */
export const bytesCodec = z.codec(z.string(), z.custom<Uint8Array>(), {
  decode: (text) => base64.decode(text),
  encode: (bytes) => base64.encode(bytes),
});

export function createSecureItem<T>(
  storage: SecureStoragePort,
  name: string,
  schema: z.ZodType<T>,
): SecureItem<T> {
  const itemName = `kladde.${name}`;
  return {
    async read() {
      const json = await storage.getItem(itemName);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    write: (value) => storage.setItem(itemName, JSON.stringify(schema.encode(value))),
    remove: () => storage.removeItem(itemName),
  };
}
