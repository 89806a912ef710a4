import type { ReactElement } from 'react';

import { Button, Stack, Text } from '../../components';
import { useAccountName } from '../../hooks/useAccountName';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { signOut } from '../../store/session';

/** Names the account that is being set up and offers a way out of it. */
export function AccountFooter(): ReactElement {
  const { t } = useTranslation('session');
  const dispatch = useAppDispatch();
  const name = useAccountName();
  return (
    <Stack gap={0}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('signedInAs', { name })}
      </Text>
      <Button
        variant="text"
        compact
        label={t('switchAccount')}
        onPress={() => dispatch(signOut())}
      />
    </Stack>
  );
}
