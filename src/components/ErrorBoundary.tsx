import { Component, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Defaults to a whole screen. */
  renderFallback?: (onRetry: () => void) => ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  needsReload: boolean;
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')} width="narrow">
      <ErrorState message={t('error.screen')} onRetry={onRetry} />
    </Screen>
  );
}

/** Replaces children that throw while rendering with a message that offers to retry them. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false, needsReload: false };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    // The site may have been replaced by a newer version, whose chunks only a page load finds.
    const isFailedImport = error instanceof Error && error.name === 'AsyncRequireError';
    return { hasError: true, needsReload: Platform.OS === 'web' && isFailedImport };
  }

  private readonly retryChildren = (): void => {
    if (this.state.needsReload) window.location.reload();
    else this.setState({ hasError: false });
  };

  override render(): ReactNode {
    const { children, renderFallback } = this.props;
    if (!this.state.hasError) return children;
    if (renderFallback) return renderFallback(this.retryChildren);
    return <ErrorScreen onRetry={this.retryChildren} />;
  }
}
