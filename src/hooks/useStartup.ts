import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { persistStore } from 'redux-persist';

import { fonts } from '../config/tokens';
import type { AppStore } from '../store';

const FONT_SOURCES = {
  [fonts.regular]: Lexend_400Regular,
  [fonts.medium]: Lexend_500Medium,
  [fonts.semiBold]: Lexend_600SemiBold,
  [fonts.bold]: Lexend_700Bold,
  ...Ionicons.font,
};

// Must run before the first render, after which the splash screen would hide itself.
void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stored preferences behind the splash screen. True when done. */
export function useStartup(store: AppStore): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isRehydrated, setIsRehydrated] = useState(false);
  // The app stays usable in the system font.
  const isReady = isRehydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    persistStore(store, null, () => setIsRehydrated(true));
  }, [store]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
