import type { ReactElement } from 'react';

import { Row, type IconName, type Tone } from '../../components';
import { getAbsenceStatus, type AbsenceEntry, type AbsenceStatus } from '../../domain/absences';
import { formatEntryDetails } from '../../i18n/absenceFormat';
import { useTranslation } from '../../i18n/useTranslation';

interface AbsenceRowProps {
  entry: AbsenceEntry;
  /** The student's name or the date, whichever the surrounding list does not show. */
  title: string;
  onPress?: () => void;
}

export const STATUS_APPEARANCES: Record<AbsenceStatus, { icon: IconName; tone: Tone }> = {
  unexcused: { icon: 'close-circle-outline', tone: 'error' },
  excused: { icon: 'checkmark-circle-outline', tone: 'success' },
  schoolEvent: { icon: 'school-outline', tone: 'primary' },
};

export function AbsenceRow({ entry, title, onPress }: AbsenceRowProps): ReactElement {
  const { t } = useTranslation('absences');
  const status = getAbsenceStatus(entry);
  return (
    <Row
      {...STATUS_APPEARANCES[status]}
      {...(entry.kind === 'late' && { icon: 'time-outline', tone: 'warning' })}
      title={title}
      subtitle={`${t(`status.${status}`)} · ${formatEntryDetails(t, entry)}`}
      onPress={onPress}
    />
  );
}
