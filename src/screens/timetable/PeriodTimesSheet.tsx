import { type ReactElement } from 'react';

import { Button, Sheet, TimeField } from '../../components';
import {
  findBellTimeError,
  getPeriodTimes,
  parseMinutes,
  PERIODS,
  shiftBellTimes,
  shiftPeriodTimes,
  type BellTimes,
} from '../../domain/calendar';
import { useDraftState } from '../../hooks/useDraft';
import { formatTimes, useLessonFormat } from '../../hooks/useLessonFormat';
import { useTranslation } from '../../i18n/useTranslation';

interface PeriodTimesSheetProps {
  bellTimes: BellTimes;
  period: number;
  onSave: (bellTimes: BellTimes) => Promise<boolean>;
  onClose: () => void;
}

export function PeriodTimesSheet({
  bellTimes,
  period,
  onSave,
  onClose,
}: PeriodTimesSheetProps): ReactElement {
  const { t } = useTranslation(['timetable', 'common']);
  const { formatPeriods } = useLessonFormat();
  const stored = getPeriodTimes(bellTimes, period);
  const [startTime, setStartTime] = useDraftState(['periodStart', period], stored.startTime);
  const [editedEndTime, setEditedEndTime] = useDraftState<string | undefined>(
    ['periodEnd', period],
    undefined,
  );

  // Until the end is edited, it follows the start, so that the period keeps its length.
  const shifted = shiftPeriodTimes(
    stored,
    parseMinutes(startTime) - parseMinutes(stored.startTime),
  );
  const times = { startTime, endTime: editedEndTime ?? shifted.endTime };
  const result = shiftBellTimes(bellTimes, period, times);
  const hasInvalidPeriod = PERIODS.some((candidate) => findBellTimeError(result, candidate));
  const error =
    findBellTimeError(result, period) ?? (hasInvalidPeriod ? 'pastMidnight' : undefined);
  const errorMessage = error && t(`bell.errors.${error}`);

  const saveTimes = async (): Promise<void> => {
    if (await onSave(result)) onClose();
  };

  return (
    <Sheet
      title={formatPeriods([period])}
      dirty={formatTimes(times) !== formatTimes(stored)}
      onClose={onClose}
      footer={<Button label={t('common:save')} disabled={hasInvalidPeriod} onPress={saveTimes} />}
    >
      <TimeField
        label={t('bell.start')}
        value={times.startTime}
        onChange={setStartTime}
        error={error === 'overlapsPrevious' ? errorMessage : undefined}
      />
      <TimeField
        label={t('bell.end')}
        value={times.endTime}
        onChange={setEditedEndTime}
        error={error === 'overlapsPrevious' ? undefined : errorMessage}
      />
    </Sheet>
  );
}
