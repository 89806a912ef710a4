import { useLayoutEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { IconName } from '../config/icons';
import { darkTheme, lightTheme } from '../config/theme';
import { PortsContext } from '../hooks/usePorts';
import { useAppSelector } from '../hooks/useStore';
import { ThemeContext } from '../hooks/useTheme';
import { getDeviceLanguage, i18n } from '../i18n';
import type { Ports } from '../ports';
import type { AppStore } from '../store';
import { selectPreferences } from '../store/preferences';
import { Icon } from './Icon';
import { FeedbackProvider } from './overlays/FeedbackProvider';

interface AppProvidersProps {
  ports: Ports;
  store: AppStore;
  children: ReactNode;
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { language, theme: themePreference } = useAppSelector(selectPreferences);
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </ThemeContext>
    </I18nextProvider>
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
