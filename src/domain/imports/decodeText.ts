import { Buffer } from 'buffer';
import { analyse } from 'chardet';
// iconv-lite requires Node's `buffer` and `string_decoder`, so package.json lists both packages.
import { decode } from 'iconv-lite';

/**
 * The accepted encodings, by priority. Names give chardet too little text to rank by language: its
 * best match for valid UTF-8 can be Latin-1, and for Windows-1252 it can be Shift JIS.
 */
const ENCODING_PATTERNS = [/^UTF-/, /^(windows-125[0-4]|ISO-8859-[19])$/];

/** What chardet gives UTF-8 without any evidence, as for a file whose last byte is a Latin-1 "ß". */
const BASELINE_CONFIDENCE = 10;

/** Decodes a user's text file in its detected encoding, without a byte-order mark. */
export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes).filter(({ confidence }) => confidence > BASELINE_CONFIDENCE);
  const [match] = ENCODING_PATTERNS.flatMap((pattern) =>
    matches.filter(({ name }) => pattern.test(name)),
  );
  return decode(Buffer.from(bytes), match?.name ?? 'windows-1252');
}
