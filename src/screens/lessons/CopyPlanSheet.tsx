import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Picker, Row, RowGroup, Section, Sheet, Skeleton } from '../../components';
import { buildPlanCopy, getBlockKey, hasPlan, type AgendaEntry } from '../../domain/calendar';
import { formatClassName } from '../../domain/classes';
import { getMonday } from '../../domain/dates';
import type { SchoolClass } from '../../domain/records';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails, useLessonFormat } from '../../hooks/useLessonFormat';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useClassAgenda } from './useClassAgenda';

interface CopyPlanSheetProps {
  source: AgendaEntry;
  classes: readonly SchoolClass[];
  initialClassId: string;
  onClose: () => void;
}

const PAGE_SIZE = 12;

export function CopyPlanSheet({
  source,
  classes,
  initialClassId,
  onClose,
}: CopyPlanSheetProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { formatDate } = useFormat();
  const { formatPeriods } = useLessonFormat();
  const { confirm } = useFeedback();
  const save = useSave();
  const firstDate = getMonday(useToday());
  const [classId, setClassId] = useState(initialClassId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const targets = useClassAgenda(classId)?.filter(
    ({ date, status }) => date >= firstDate && status !== 'cancelled',
  );

  const copyPlan = async (target: AgendaEntry): Promise<void> => {
    const date = formatDate(target.date, 'weekdayDayMonth');
    const mayWrite =
      !hasPlan(target.primary.record) ||
      (await confirm({
        title: t('copy.replaceTitle'),
        message: t('copy.replaceMessage', { date }),
        confirmLabel: t('copy.replace'),
        destructive: true,
      }));
    if (!mayWrite) return;
    const undoMessage = t('copy.saved', { className: formatClassName(target.schoolClass), date });
    if (await save((context) => buildPlanCopy(source, target, context), { undoMessage })) onClose();
  };

  return (
    <Sheet title={t('copy.title')} subtitle={source.primary.record?.topic} onClose={onClose}>
      <Picker
        label={t('copy.class')}
        options={classes.map((each) => ({ value: each.id, label: formatClassName(each) }))}
        value={classId}
        onChange={setClassId}
      />
      {!targets && <Skeleton />}
      {targets?.length === 0 && <Notice message={t('copy.noLessons')} />}
      {!!targets?.length && (
        <Section title={t('copy.target')}>
          <RowGroup>
            {targets.slice(0, visibleCount).map((target) => (
              <Row
                key={getBlockKey(target)}
                dense
                title={joinDetails(
                  formatDate(target.date, 'weekdayDayMonth'),
                  formatPeriods(target.periods),
                )}
                subtitle={target.primary.record?.topic || t('noTopic')}
                onPress={() => copyPlan(target)}
              />
            ))}
          </RowGroup>
          {targets.length > visibleCount && (
            <Button
              variant="text"
              label={t('copy.showMore')}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </Section>
      )}
    </Sheet>
  );
}
