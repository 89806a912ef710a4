import type { ReactElement } from 'react';

import { InfoCard, Stack } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

const TOPICS = [
  { key: 'access', icon: 'lock-closed-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
  { key: 'server', icon: 'cloud-outline' },
  { key: 'signIn', icon: 'globe-outline' },
  { key: 'school', icon: 'school-outline' },
  { key: 'retention', icon: 'hourglass-outline' },
  { key: 'rights', icon: 'document-text-outline' },
] as const;

export function PrivacyNotice(): ReactElement {
  const { t } = useTranslation('schools');
  return (
    // The text has no control, so it takes the focus itself to be scrollable by keyboard.
    <Stack tabIndex={0}>
      {TOPICS.map(({ key, icon }) => (
        <InfoCard
          key={key}
          icon={icon}
          title={t(`privacy.topics.${key}.title`)}
          text={t(`privacy.topics.${key}.text`)}
        />
      ))}
    </Stack>
  );
}
