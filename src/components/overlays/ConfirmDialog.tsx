import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import type { ConfirmOptions } from '../../hooks/useFeedback';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { ModalFrame } from './ModalFrame';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon = destructive ? 'warning-outline' : 'help-circle-outline',
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancelDialog = (): void => onAnswer(false);
  return (
    <ModalFrame label={title} placement="center" maxWidth={400} onRequestClose={cancelDialog}>
      <ScrollView contentContainerStyle={styles.content}>
        {/* Takes the initial focus, so that a repeated Enter cannot confirm by accident. */}
        <Stack align="center" tabIndex={-1} style={styles.question}>
          <IconTile icon={icon} tone={destructive ? 'error' : 'primary'} size={56} />
          <Text headingLevel={2} variant="subheading" align="center">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {message}
          </Text>
        </Stack>
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={cancelDialog} />
        </Stack>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xxl, gap: spacing.xxl },
  question: { outlineStyle: 'solid', outlineWidth: 0 },
});
