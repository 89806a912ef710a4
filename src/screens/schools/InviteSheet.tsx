import type { ReactElement } from 'react';

import { Button, Row, RowGroup, Sheet, Skeleton, Stack, Text } from '../../components';
import { useAccountName } from '../../hooks/useAccountName';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { answerInvite, discardPendingInvite } from '../../store/schools/pendingInvite';
import { SchoolErrorNotice } from './SchoolErrorNotice';
import { isInvalidInviteError } from './schoolErrors';
import { useInviteDetails } from './useInviteDetails';

interface InviteSheetProps {
  token: string;
  onClose: () => void;
}

export function InviteSheet({ token, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const accountName = useAccountName();
  const { data: details, error, errorAction, isLoading } = useInviteDetails(token);

  const sendAnswer = async (answer: 'accepted' | 'declined'): Promise<void> => {
    await dispatch(answerInvite({ token, answer }));
    showMessage(t(`invite.${answer}`, { name: details?.schoolName ?? '' }));
  };
  const acceptance = useAction(() => sendAnswer('accepted'));
  const rejection = useAction(() => sendAnswer('declined'));

  const handleClose = (): void => {
    if (isInvalidInviteError(error)) void dispatch(discardPendingInvite());
    onClose();
  };

  return (
    <Sheet title={t('invite.sheetTitle')} onClose={handleClose}>
      {isLoading && <Skeleton rowCount={2} />}
      <SchoolErrorNotice error={error} action={errorAction} />
      {details && (
        <>
          <RowGroup>
            <Row icon="school-outline" title={details.schoolName} subtitle={t('invite.school')} />
            <Row icon="person-outline" title={accountName} subtitle={t('invite.account')} />
          </RowGroup>
          <Text color="textSecondary">{t('invite.consequence', { email: details.email })}</Text>
          <SchoolErrorNotice error={acceptance.error ?? rejection.error} />
          <Stack gap="sm">
            <Button
              label={t('invite.accept')}
              loading={acceptance.isRunning}
              disabled={rejection.isRunning}
              onPress={acceptance.run}
            />
            <Button
              variant="secondary"
              label={t('invite.decline')}
              loading={rejection.isRunning}
              disabled={acceptance.isRunning}
              onPress={rejection.run}
            />
          </Stack>
        </>
      )}
    </Sheet>
  );
}
