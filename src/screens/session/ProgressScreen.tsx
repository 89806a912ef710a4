import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Screen, Stack, Text } from '../../components';
import { useAppTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';

export function ProgressScreen({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Screen scroll={false}>
      <Stack grow align="center" justify="center">
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={message ?? t('loading')}
        />
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </Stack>
    </Screen>
  );
}
