import type { ReactElement } from 'react';

import { useTranslation } from '../i18n/useTranslation';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { EmptyState } from './EmptyState';

export function NoStudents({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('noStudents.title')}
      hint={t('noStudents.hint')}
      action={{
        label: t('noStudents.action'),
        onPress: () => navigation.navigate('PasteStudents', { classId }),
      }}
    />
  );
}
