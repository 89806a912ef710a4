import type { ReactElement } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('error.title')}
      hint={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
