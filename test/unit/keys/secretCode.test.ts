import fc from 'fast-check';

import { createSecretCode, formatSecretCode, parseSecretCode } from '../../../src/storage/keys';
import { nodeCrypto } from '../../support/sessionPorts';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE = 'SAMP-1ETE-ACHE-RK1A-DDEC-0DE0-00R1';
const secrets = fc.uint8Array({ minLength: 16, maxLength: 16 });
const checkProperty = (property) => fc.assert(property, { seed: 1, numRuns: 300 });
const listCharacters = (secret) => [...formatSecretCode(secret).replaceAll('-', '')];

describe('a secret code', () => {
  it('has seven groups of four characters', () => {
    expect(createSecretCode(nodeCrypto)).toMatch(/^([0-9A-Z]{4}-){6}[0-9A-Z]{4}$/);
  });

  it('parses back to its 128-bit secret', () => {
    checkProperty(
      fc.property(secrets, (secret) => {
        expect(parseSecretCode(formatSecretCode(secret))).toEqual({ isValid: true, secret });
      }),
    );
  });

  it.each([
    ['lower case', CODE.toLowerCase()],
    ['spaces and a line break', ` ${CODE.replaceAll('-', '  ')}\n`],
    ['typographic dashes', CODE.replaceAll('-', '–')],
    ['O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ])('accepts %s', (_variant, text) => {
    expect(formatSecretCode(parseSecretCode(text).secret)).toBe(CODE);
  });

  it.each(['', CODE.slice(1), `${CODE}0`])('reports the wrong length of "%s"', (text) => {
    expect(parseSecretCode(text)).toEqual({ isValid: false, error: 'length' });
  });

  it('detects any single wrong character', () => {
    checkProperty(
      fc.property(secrets, fc.nat(27), fc.constantFrom(...ALPHABET, 'U'), (secret, index, typo) => {
        const characters = listCharacters(secret);
        fc.pre(characters[index] !== typo);
        characters[index] = typo;
        expect(parseSecretCode(characters.join(''))).toEqual({ isValid: false, error: 'checksum' });
      }),
    );
  });

  it('detects any two swapped neighbours', () => {
    checkProperty(
      fc.property(secrets, fc.nat(26), (secret, index) => {
        const characters = listCharacters(secret);
        fc.pre(characters[index] !== characters[index + 1]);
        characters.splice(index, 2, characters[index + 1], characters[index]);
        expect(parseSecretCode(characters.join('')).isValid).toBe(false);
      }),
    );
  });
});
