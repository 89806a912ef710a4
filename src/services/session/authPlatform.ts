import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import type { FirebaseApp } from 'firebase/app';
import {
  getReactNativePersistence,
  type ActionCodeSettings,
  type Persistence,
} from 'firebase/auth';
import { Platform } from 'react-native';

import { memoize } from '../../domain/memoize';

const LAUNCH_LINK_KEY = 'kladde.launchLinkHash';

export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);

/** Makes Firebase send a universal link (App Link on Android) on the project's Hosting domain. */
export function getLinkSettings(app: FirebaseApp): ActionCodeSettings {
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
  const packageName = Constants.expoConfig?.android?.package;
  return {
    url: `https://${app.options.authDomain}/`,
    handleCodeInApp: true,
    iOS: bundleId ? { bundleId } : undefined,
    android: packageName ? { packageName } : undefined,
  };
}

/** Android repeats the link that launched the app each time it restarts the app's process. */
const isRepeatedLaunchLink = memoize(async (link: string): Promise<boolean> => {
  if (Platform.OS !== 'android') return false;
  const hash = bytesToHex(sha256(utf8ToBytes(link)));
  const previousHash = await AsyncStorage.getItem(LAUNCH_LINK_KEY);
  await AsyncStorage.setItem(LAUNCH_LINK_KEY, hash);
  return hash === previousHash;
});

export function subscribeToLinks(
  isSignInLink: (url: string) => boolean,
  listener: (link: string) => void,
): () => void {
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl && isSignInLink(launchUrl)) {
    isRepeatedLaunchLink(launchUrl).then(
      (isRepeated) => !isRepeated && listener(launchUrl),
      () => listener(launchUrl),
    );
  }
  const subscription = Linking.addEventListener('url', ({ url }) => {
    // `getLinkingURL` would otherwise repeat `url` to later subscribers.
    Linking.clearInitialURL();
    if (isSignInLink(url)) listener(url);
  });
  return () => subscription.remove();
}
