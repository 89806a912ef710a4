import type { ReactElement, ReactNode } from 'react';

import { EmptyState, ErrorState, IconButton, Screen, Skeleton } from '../../../components';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../i18n/useTranslation';
import { callFunction } from '../../../store/schools/callFunction';
import { getErrorCode } from '../schoolErrors';
import { SchoolSignInButton } from '../SchoolSignInButton';
import { SchoolOverviewSections } from './SchoolOverviewSections';

const getOverview = callFunction('getSchoolOverview', {});

/** `children` follow the school's sections. */
export function SchoolAdminScreen({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('schools');
  const { data: overview, error, reload } = useRequest(getOverview);

  const renderContent = (): ReactElement => {
    if (overview) return <SchoolOverviewSections overview={overview} onChanged={reload} />;
    if (!error) return <Skeleton rowCount={4} />;
    const code = getErrorCode(error);
    if (code !== 'sign-in-required') {
      return <ErrorState message={t(`errors.${code}`)} onRetry={reload} />;
    }
    return (
      <EmptyState icon="key-outline" title={t('admin.expired')} hint={t('admin.expiredHint')}>
        <SchoolSignInButton onSignedIn={reload} />
      </EmptyState>
    );
  };

  return (
    <Screen
      title={t('admin.title')}
      action={<IconButton icon="refresh-outline" label={t('admin.refresh')} onPress={reload} />}
    >
      {renderContent()}
      {children}
    </Screen>
  );
}
