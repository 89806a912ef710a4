import { useTranslation } from '../i18n/useTranslation';
import { selectAccount } from '../store/session/selectors';
import { useAppSelector } from './useStore';

/** The text that identifies the active account to its owner. */
export function useAccountName(): string {
  const { t } = useTranslation('session');
  const account = useAppSelector(selectAccount);
  return account?.displayName ?? account?.email ?? t('schoolAccount');
}
