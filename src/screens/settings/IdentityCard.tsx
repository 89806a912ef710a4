import type { ReactElement } from 'react';

import { Avatar, Hero, Stack, Text } from '../../components';
import { useAccountName } from '../../hooks/useAccountName';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { selectAccount } from '../../store/session';

/** Lets a long e-mail address wrap before its domain instead of inside it. */
const ZERO_WIDTH_SPACE = '\u200B';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('settings');
  const name = useAccountName();
  const authProvider = useAppSelector(selectAccount)?.authProvider ?? 'email';

  return (
    <Hero>
      <Stack direction="row" gap="md">
        <Avatar name={name} size={52} />
        <Stack grow gap={2}>
          <Text variant="bodyStrong" color="onHero">
            {name.replace('@', `${ZERO_WIDTH_SPACE}@`)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {t(`identity.${authProvider}`)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {t('identity.encrypted')}
          </Text>
        </Stack>
      </Stack>
    </Hero>
  );
}
