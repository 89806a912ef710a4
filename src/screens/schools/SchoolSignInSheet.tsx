import { useState, type ReactElement } from 'react';

import { Notice, Picker, Sheet, Skeleton } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../i18n/useTranslation';
import { callFunction } from '../../store/schools/callFunction';
import { ProviderSignIn } from './ProviderSignIn';
import { SchoolErrorNotice } from './SchoolErrorNotice';

interface SchoolSignInSheetProps {
  onClose: () => void;
  onSignedIn: () => void;
}

const listProviders = callFunction('listSsoProviders', {});

export function SchoolSignInSheet({ onClose, onSignedIn }: SchoolSignInSheetProps): ReactElement {
  const { t } = useTranslation(['schools', 'common']);
  const { data: providers, error, isLoading, reload } = useRequest(listProviders);
  const [selectedId, setSelectedId] = useState('');
  const provider =
    providers?.length === 1 ? providers[0] : providers?.find(({ id }) => id === selectedId);

  return (
    <Sheet title={t('signIn.title')} onClose={onClose}>
      {isLoading && <Skeleton rowCount={2} />}
      <SchoolErrorNotice error={error} action={{ label: t('common:retry'), onPress: reload }} />
      {providers?.length === 0 && <Notice message={t('signIn.noProviders')} />}
      {providers && providers.length > 1 && (
        <Picker
          label={t('signIn.school')}
          options={providers.map(({ id, name }) => ({ value: id, label: name }))}
          value={selectedId}
          onChange={setSelectedId}
        />
      )}
      {provider && <ProviderSignIn key={provider.id} provider={provider} onSignedIn={onSignedIn} />}
    </Sheet>
  );
}
