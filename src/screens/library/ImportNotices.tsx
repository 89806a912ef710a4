import type { ReactNode } from 'react';

import { Notice } from '../../components';
import { usePorts } from '../../hooks/usePorts';
import { useTranslation } from '../../i18n/useTranslation';
import type { ImportState } from './useFileImport';

export function ImportNotices({ state }: { state: ImportState }): ReactNode {
  const { t } = useTranslation('library');
  const { openSettings } = usePorts().viewer;
  switch (state.step) {
    case 'denied':
      return (
        <Notice
          tone="error"
          icon="camera-outline"
          title={t('denied.title')}
          message={t('denied.message')}
          action={openSettings && { label: t('denied.openSettings'), onPress: openSettings }}
        />
      );
    case 'pickerFailed':
      return <Notice tone="error" message={t('rejected.pickerFailed')} />;
    case 'failed':
      return state.failures.map(({ name, reason }, index) => (
        <Notice
          key={index}
          tone="error"
          title={t('rejected.title', { name })}
          message={t(`rejected.${reason}`)}
        />
      ));
    default:
      return null;
  }
}
