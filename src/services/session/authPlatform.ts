import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import type { FirebaseApp } from 'firebase/app';
import {
  getReactNativePersistence,
  type ActionCodeSettings,
  type Persistence,
} from 'firebase/auth';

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

export function subscribeToLinks(
  isSignInLink: (url: string) => boolean,
  listener: (link: string) => void,
): () => void {
  const handleUrl = (url: string | null): void => {
    if (url && isSignInLink(url)) listener(url);
  };
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  handleUrl(Linking.getLinkingURL());
  return () => subscription.remove();
}
