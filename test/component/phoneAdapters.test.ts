import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { filePicker, share } from '../../src/services/device/files';
import { screenPrivacy } from '../../src/services/session/screenPrivacy';

// Native code cannot run here. Files live in expo-file-system's own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: jest.fn(),
  preventScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
}));
jest.mock('firebase/auth', () => ({ getReactNativePersistence: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('a picked file of several blocks is read completely', async () => {
  const content = Buffer.alloc(9_000_001, 'Kladde!');
  const file = new File(Paths.cache, 'backup.kladde');
  file.write(new Uint8Array(content));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: file.name, uri: file.uri }] });
  const [pickedFile] = await filePicker.pickFiles();

  expect(content.equals(await pickedFile.readBytes())).toBe(true);
});

test('deleting a shared file keeps a later copy with the same name', async () => {
  jest.useFakeTimers();
  const output = { name: '7b.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) };
  await share.shareFile(output);
  jest.advanceTimersByTime(59_000);
  await share.shareFile(output);
  jest.advanceTimersByTime(1000);

  expect(shareAsync.mock.calls.map(([uri]) => new File(uri).exists)).toEqual([false, true]);
});

test('each request to hide the app in the app switcher reaches the native module', async () => {
  const nativeModule = jest.requireMock('expo-screen-capture/build/ExpoScreenCapture');
  const methodName = Platform.OS === 'ios' ? 'enableAppSwitcherProtection' : 'preventScreenCapture';
  await screenPrivacy.hideInAppSwitcher();
  await screenPrivacy.hideInAppSwitcher();

  expect(nativeModule[methodName]).toHaveBeenCalledTimes(2);
});

describe('the link that launched the app', () => {
  /** Loads the adapter as a new process would, and returns the links that two subscribers get. */
  async function launchApp(link) {
    jest.resetModules();
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    jest.doMock('expo-linking', () => ({ getLinkingURL: () => link, addEventListener: jest.fn() }));
    const { subscribeToLinks } = jest.requireActual('../../src/services/session/authPlatform');
    const listeners = [jest.fn(), jest.fn()];
    listeners.forEach((listener) => subscribeToLinks(() => true, listener));
    await flushPromises();
    return listeners.map((listener) => listener.mock.calls.flat());
  }

  beforeEach(async () => {
    await AsyncStorage.clear();
    await launchApp('https://example.org/first');
  });

  test('is ignored only on Android when the process restarts with it', async () => {
    const link = 'https://example.org/first';
    const [links] = await launchApp(link);

    expect(links).toEqual(Platform.OS === 'android' ? [] : [link]);
  });

  test('reaches every subscriber when it is new', async () => {
    const link = 'https://example.org/second';

    expect(await launchApp(link)).toEqual([[link], [link]]);
  });
});
