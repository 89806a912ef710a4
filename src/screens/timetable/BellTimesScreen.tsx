import { useState, type ReactElement } from 'react';

import { Notice, Row, RowGroup, Screen, Skeleton } from '../../components';
import { buildBellTimeChanges, parseMinutes, type BellTimes } from '../../domain/calendar';
import { useBellTimes } from '../../hooks/useCalendar';
import { formatTimes, useLessonFormat } from '../../hooks/useLessonFormat';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { PeriodTimesSheet } from './PeriodTimesSheet';

export function BellTimesScreen(): ReactElement {
  const { t } = useTranslation('timetable');
  const { formatPeriods } = useLessonFormat();
  const save = useSave();
  const bellTimes = useBellTimes();
  const classes = useRecordsOfClasses(useActiveClasses(), ['slots']);
  const [editedPeriod, setEditedPeriod] = useState<number | null>(null);

  if (!bellTimes || !classes) {
    return (
      <Screen title={t('bell.title')}>
        <Skeleton rowCount={6} />
      </Screen>
    );
  }

  const slots = classes.flatMap((records) => records.slots);
  const saveBellTimes = (times: BellTimes): Promise<boolean> =>
    save((context) => buildBellTimeChanges(times, slots, context), {
      undoMessage: t('bell.saved'),
    });

  return (
    <Screen title={t('bell.title')}>
      <Notice message={t('bell.hint')} />
      <RowGroup>
        {bellTimes.map((times, index) => {
          const end = parseMinutes(times.endTime);
          const breakLength = parseMinutes(bellTimes[index + 1]?.startTime ?? times.endTime) - end;
          return (
            <Row
              key={index}
              title={formatPeriods([index + 1])}
              subtitle={joinDetails(
                t('bell.length', { count: end - parseMinutes(times.startTime) }),
                breakLength > 0 && t('bell.breakAfter', { count: breakLength }),
              )}
              value={formatTimes(times)}
              onPress={() => setEditedPeriod(index + 1)}
            />
          );
        })}
      </RowGroup>
      {editedPeriod !== null && (
        <PeriodTimesSheet
          bellTimes={bellTimes}
          period={editedPeriod}
          onSave={saveBellTimes}
          onClose={() => setEditedPeriod(null)}
        />
      )}
    </Screen>
  );
}
