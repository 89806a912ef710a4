import { useState, type ReactElement } from 'react';

import { Button } from '../../components';
import type { LocalDate } from '../../domain/records';
import { useAgendaSources } from '../../hooks/useCalendar';
import { useTranslation } from '../../i18n/useTranslation';
import { ExtraLessonSheet } from './ExtraLessonSheet';

/** `date` and `classId` are the initial values of the form. */
export function AddExtraLessonButton(props: { date: LocalDate; classId?: string }): ReactElement {
  const { t } = useTranslation('lessons');
  const sources = useAgendaSources();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button compact variant="add" label={t('extra.add')} onPress={() => setIsOpen(true)} />
      {isOpen && sources && (
        <ExtraLessonSheet {...props} sources={sources} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
