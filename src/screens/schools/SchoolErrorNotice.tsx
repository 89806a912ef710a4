import type { ReactElement } from 'react';

import { Notice, type Action } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { getErrorCode } from './schoolErrors';

interface SchoolErrorNoticeProps {
  error: unknown;
  title?: string;
  action?: Action;
}

/** Renders nothing while `error` is undefined. */
export function SchoolErrorNotice({
  error,
  ...props
}: SchoolErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation('schools');
  if (error === undefined) return null;
  return <Notice tone="error" message={t(`errors.${getErrorCode(error)}`)} {...props} />;
}
