import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { cryptoAdapter as phoneCrypto } from '../../src/services/session/crypto';
import { computeArgon2id } from '../../src/services/session/webArgon2';
import { nodeCrypto } from '../support/sessionPorts';

// Native code cannot run here. The phone adapter calls expo-crypto's JavaScript API, backed by
// that library's own web module, and a stand-in for the Argon2 module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('react-native-quick-crypto', () => ({
  argon2(algorithm, { message, nonce, memory, passes, parallelism, tagLength }, callback) {
    const options = { m: memory, t: passes, p: parallelism, dkLen: tagLength };
    const hash = jest.requireActual('@noble/hashes/argon2.js')[algorithm];
    callback(null, Buffer.from(hash(message, nonce, options)));
  },
}));

// ESLint resolves "crypto" to "crypto.web" and would merge two imports of them.
const browserCrypto = {
  ...jest.requireActual('../../src/services/session/crypto.web').cryptoAdapter,
  // Jest has no web workers, so this calls the function that the worker runs.
  deriveKey: computeArgon2id,
};

/** Test case 16 of the GCM specification. `sealed` is nonce, ciphertext and tag. */
const GCM_VECTOR = {
  key: hexToBytes('feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308'),
  associatedData: hexToBytes('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
  plaintext:
    'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a72' +
    '1c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
  sealed: hexToBytes(
    'cafebabefacedbaddecaf888' +
      '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa' +
      '8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662' +
      '76fc6ece0f4e1768cddf8853bb2d551b',
  ),
};

const ARGON2_PARAMETERS = { memoryKiB: 256, passes: 2, parallelism: 2 };
const ARGON2_SALT = utf8ToBytes('somesalt');

describe.each([
  ['phone', phoneCrypto],
  ['browser', browserCrypto],
  ['test', nodeCrypto],
])('the %s crypto adapter', (_platform, crypto) => {
  const { key, associatedData, plaintext, sealed } = GCM_VECTOR;

  it('decrypts the AES-256-GCM vector', async () => {
    const cipher = await crypto.createCipher(key);
    expect(bytesToHex(await cipher.decrypt(sealed, associatedData))).toBe(plaintext);
  });

  it('encrypts what both other platforms decrypt', async () => {
    const cipher = await crypto.createCipher(key);
    const ciphertext = await cipher.encrypt(hexToBytes(plaintext), associatedData);
    for (const otherCrypto of [phoneCrypto, browserCrypto]) {
      const otherCipher = await otherCrypto.createCipher(key);
      expect(bytesToHex(await otherCipher.decrypt(ciphertext, associatedData))).toBe(plaintext);
    }
  });

  it('reads only the bytes of a view into a larger buffer', async () => {
    const toView = (bytes) => Uint8Array.from([9, ...bytes, 9]).subarray(1, -1);
    const cipher = await crypto.createCipher(toView(key));
    const ciphertext = await cipher.encrypt(toView(hexToBytes(plaintext)), toView(associatedData));
    expect(bytesToHex(await cipher.decrypt(toView(ciphertext), associatedData))).toBe(plaintext);
  });

  it('uses a fresh nonce each time', async () => {
    const cipher = await crypto.createCipher(key);
    const createNonce = async () => (await cipher.encrypt(key, associatedData)).subarray(0, 12);
    expect(await createNonce()).not.toEqual(await createNonce());
  });

  it.each([
    ['altered ciphertext', sealed.with(20, 0), associatedData],
    ['other associated data', sealed, associatedData.with(0, 0)],
    ['truncated input', sealed.slice(0, 10), associatedData],
  ])('rejects %s', async (_fault, input, inputAssociatedData) => {
    const cipher = await crypto.createCipher(key);
    await expect(cipher.decrypt(input, inputAssociatedData)).rejects.toBeDefined();
  });

  it.each([
    ['password', '6d093c501fd5999645e0ea3bf620d7b8be7fd2db59c20d9fff9539da2bf57037'],
    ['Größe 471', '3672a5099a12081e08e08c235b243fa9232cf8cc30ff62380925804c7c52a4ed'],
  ])('derives the Argon2id vector of "%s"', async (secret, expectedKey) => {
    const derivedKey = await crypto.deriveKey(secret, ARGON2_SALT, ARGON2_PARAMETERS);
    expect(bytesToHex(derivedKey)).toBe(expectedKey);
  });
});

it('drops the zero bytes that follow the plaintext before Android 10', async () => {
  const { key, associatedData, plaintext, sealed } = GCM_VECTOR;
  const nativeModule = jest.requireMock('expo-crypto/build/aes/ExpoCryptoAES').default;
  const paddedOutput = hexToBytes(plaintext + '00'.repeat(16));
  jest.spyOn(nativeModule, 'decryptAsync').mockResolvedValueOnce(paddedOutput);
  const cipher = await phoneCrypto.createCipher(key);

  expect(bytesToHex(await cipher.decrypt(sealed, associatedData))).toBe(plaintext);
});
