import type { ReactElement } from 'react';

import { Card, ChoiceChips, Section } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { preferencesChanged, selectPreferences } from '../../store/preferences';

const LANGUAGES = ['system', 'en', 'de'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <Section title={t('appearance.title')}>
      <Card>
        <ChoiceChips
          label={t('appearance.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={preferences.language}
          onChange={(language) => dispatch(preferencesChanged({ language }))}
        />
        <ChoiceChips
          label={t('appearance.theme')}
          options={THEMES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </Card>
    </Section>
  );
}
