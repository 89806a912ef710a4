import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Section } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectAccount, signOut } from '../../../store/session';
import { DeleteAccountSheet } from '../DeleteAccountSheet';
import { PrivacyButton } from '../PrivacyButton';
import { SchoolAdminScreen } from './SchoolAdminScreen';

/** School Admin outside the navigator, with the account actions that Settings otherwise has. */
export function AdminHomeScreen({ onOpenRegister }: { onOpenRegister: () => void }): ReactElement {
  const { t } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <SchoolAdminScreen>
      <Section title={t('admin.account')}>
        <RowGroup>
          <Row
            icon="book-outline"
            title={t('admin.openRegister')}
            subtitle={t('admin.openRegisterHint')}
            onPress={onOpenRegister}
          />
          <Row
            icon="log-out-outline"
            title={t('admin.signOut')}
            subtitle={account?.displayName ?? undefined}
            trailing={null}
            onPress={() => dispatch(signOut())}
          />
          <Row
            icon="trash-outline"
            tone="error"
            title={t('deletion.title')}
            onPress={() => setIsDeletionOpen(true)}
          />
        </RowGroup>
      </Section>
      <PrivacyButton />
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </SchoolAdminScreen>
  );
}
