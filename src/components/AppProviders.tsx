import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { darkTheme, lightTheme } from '../config/theme';
import { PortsContext } from '../hooks/usePorts';
import { useAppSelector } from '../hooks/useStore';
import { ThemeContext } from '../hooks/useTheme';
import { getDeviceLanguage } from '../i18n';
import { LanguageContext } from '../i18n/useTranslation';
import type { Ports } from '../ports';
import type { AppStore } from '../store';
import { selectPreferences } from '../store/preferences';
import { FeedbackProvider } from './overlays/FeedbackProvider';

interface AppProvidersProps {
  ports: Ports;
  store: AppStore;
  children: ReactNode;
}

function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { language: languagePreference, theme: themePreference } =
    useAppSelector(selectPreferences);
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const language = languagePreference === 'system' ? getDeviceLanguage() : languagePreference;

  return (
    <LanguageContext value={language}>
      <ThemeContext value={theme}>
        <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
      </ThemeContext>
    </LanguageContext>
  );
}

/** Every context that a screen needs, apart from navigation. */
export function AppProviders({ ports, store, children }: AppProvidersProps): ReactElement {
  return (
    <PortsContext value={ports}>
      <StoreProvider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferencesProvider>
            <FeedbackProvider>{children}</FeedbackProvider>
          </PreferencesProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </PortsContext>
  );
}
