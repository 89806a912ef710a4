import { useEffect, type ReactElement } from 'react';

import { useAppTheme } from '../hooks/useTheme';
import { useTranslation } from '../i18n/useTranslation';

/** Matches the parts that the browser draws to the theme and the language. */
export function PlatformChrome(): ReactElement {
  const { colors, dark } = useAppTheme();
  const { language } = useTranslation();

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <style>{`
      :root { color-scheme: ${dark ? 'dark' : 'light'}; --state-layer: ${colors.controlBorder}; }
      :root:lang(de) { hyphens: auto; hyphenate-limit-chars: 12 4 4; }
      textarea, [contenteditable] { hyphens: manual; }
      * { scrollbar-width: thin; -webkit-tap-highlight-color: transparent; }
      :where(:focus-visible), input:focus-visible { outline: 2px solid ${colors.primary}; }
      textarea { field-sizing: content; }
    `}</style>
  );
}
