import type { ReactElement } from 'react';

import { Card, FigureStrip, Notice } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { RestoreResult } from '../../store/backup/restoreBackup';

const OUTCOMES = ['added', 'updated', 'kept'] as const;

export function RestoreOutcome(result: RestoreResult): ReactElement {
  const { t } = useTranslation('backup');
  const { formatNumber } = useFormat();
  return (
    <>
      <Notice tone="success" title={t('restore.done')} />
      <Card>
        <FigureStrip
          figures={OUTCOMES.map((outcome) => ({
            label: t(`restore.result.${outcome}`),
            value: formatNumber(result[`${outcome}Count`]),
            testID: `restore-${outcome}`,
          }))}
        />
      </Card>
      {result.erasedCount > 0 && (
        <Notice
          tone="warning"
          title={t('restore.erased', { count: result.erasedCount })}
          message={t('restore.erasedReason')}
        />
      )}
    </>
  );
}
