import { useMemo, type ReactElement } from 'react';

import { Button, Notice, Stack } from '../../components';
import {
  buildPlanCarryOver,
  clampToYear,
  getYearRange,
  hasPlan,
  listBlocks,
} from '../../domain/calendar';
import { formatClassName } from '../../domain/classes';
import { buildUpdate } from '../../domain/records/changes';
import { useSchoolYear } from '../../hooks/useCalendar';
import { useClassRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface PlanCarryOverNoticeProps {
  classId: string;
  sourceClassId: string;
}

/** Offers last year's lesson plans, which need the new timetable to get their dates. */
export function PlanCarryOverNotice({
  classId,
  sourceClassId,
}: PlanCarryOverNoticeProps): ReactElement | null {
  const { t } = useTranslation('classes');
  const { setParams } = useAppNavigation();
  const save = useSave();
  const today = useToday();
  const source = useClassRecords(sourceClassId, ['slots', 'lessons']);
  const target = useClassRecords(classId, ['slots', 'lessons']);
  const sourceYear = useSchoolYear(source?.schoolClass.schoolYear);
  const targetYear = useSchoolYear(target?.schoolClass.schoolYear);
  const plannedBlocks = useMemo(() => {
    const blocks =
      source && sourceYear ? listBlocks(source, sourceYear, getYearRange(sourceYear)) : [];
    return blocks.filter(({ primary }) => hasPlan(primary.record));
  }, [source, sourceYear]);
  if (!source || !target || !targetYear || plannedBlocks.length === 0) return null;

  const hasTimetable = target.slots.length > 0;
  const dismissal = buildUpdate('classes', target.schoolClass, { planSourceClassId: null });

  const carryOverPlans = (): Promise<boolean> => {
    const range = { from: clampToYear(targetYear, today), to: targetYear.endDate };
    const comingBlocks = listBlocks(target, targetYear, range);
    return save(
      (context) => [dismissal, ...buildPlanCarryOver(plannedBlocks, comingBlocks, context)],
      {
        undoMessage: t('plans.done'),
      },
    );
  };

  return (
    <Notice
      icon="reader-outline"
      title={t('plans.title', {
        count: plannedBlocks.length,
        name: formatClassName(source.schoolClass),
      })}
      message={t(hasTimetable ? 'plans.message' : 'plans.needsTimetable')}
    >
      <Stack direction="row" wrap gap="sm">
        {hasTimetable ? (
          <Button compact label={t('plans.take')} onPress={carryOverPlans} />
        ) : (
          <Button
            compact
            label={t('plans.openTimetable')}
            onPress={() => setParams({ tab: 'timetable' })}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={t('plans.dismiss')}
          onPress={() => save(() => [dismissal])}
        />
      </Stack>
    </Notice>
  );
}
