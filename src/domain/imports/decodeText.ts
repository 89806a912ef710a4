import { Buffer } from 'buffer';
import { detect } from 'chardet';
// iconv-lite requires Node's `buffer` and `string_decoder`, so package.json lists both packages.
import { decode } from 'iconv-lite';

/** Decodes a user's text file in its detected encoding, without a byte-order mark. */
export function decodeText(bytes: Uint8Array): string {
  return decode(Buffer.from(bytes), detect(bytes) ?? 'UTF-8');
}
