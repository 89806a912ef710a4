import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, CheckboxRow, Row, RowGroup } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { deleteAccount } from '../../store/schools/accountDeletion';
import { selectAccount } from '../../store/session';
import { SchoolErrorNotice } from './SchoolErrorNotice';

const CONSEQUENCE_ICONS = {
  device: 'phone-portrait-outline',
  server: 'cloud-outline',
  otherDevices: 'laptop-outline',
  school: 'school-outline',
} as const;
const TEACHER_CONSEQUENCES = ['device', 'server', 'otherDevices'] as const;
const ADMIN_CONSEQUENCES = [...TEACHER_CONSEQUENCES, 'school'] as const;

/** `children` appear between the consequences and the confirmation. */
export function DeleteAccountForm({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const { confirm, showMessage, showError } = useFeedback();
  const isAdmin = useAppSelector(selectAccount)?.role === 'admin';
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  const deletion = useAction(async () => {
    const isWiped = await dispatch(deleteAccount());
    if (isWiped) showMessage(t('deletion.done'));
    else showError(t('deletion.wipeFailed'));
  });

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) await deletion.run();
  };

  return (
    <>
      <RowGroup>
        {(isAdmin ? ADMIN_CONSEQUENCES : TEACHER_CONSEQUENCES).map((key) => (
          <Row
            key={key}
            icon={CONSEQUENCE_ICONS[key]}
            tone="error"
            title={t(`deletion.consequences.${key}.title`)}
            subtitle={t(`deletion.consequences.${key}.text`)}
          />
        ))}
      </RowGroup>
      {children}
      <RowGroup>
        <CheckboxRow
          title={t('deletion.acknowledge')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </RowGroup>
      <SchoolErrorNotice title={t('deletion.failed')} error={deletion.error} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deletion.submit')}
        disabled={!isAcknowledged}
        loading={deletion.isRunning}
        onPress={confirmDeletion}
      />
    </>
  );
}
