import { Buffer } from 'buffer';
import { detect } from 'chardet';
import { decode } from 'iconv-lite';

/** Decodes a user's text file in its detected encoding, without a byte-order mark. */
export function decodeText(bytes: Uint8Array): string {
  return decode(Buffer.from(bytes), detect(bytes) ?? 'UTF-8');
}
