import { useState, type ReactElement } from 'react';

import { Notice, PagedRows, Picker, Row, Section, Sheet, Skeleton } from '../../components';
import { listClassOptions } from '../../components/fields/recordOptions';
import { buildPlanCopy, getBlockKey, hasPlan, type AgendaEntry } from '../../domain/calendar';
import { formatClassName } from '../../domain/classes';
import { getMonday } from '../../domain/dates';
import type { SchoolClass } from '../../domain/records';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { useClassAgenda } from './useClassAgenda';

interface CopyPlanSheetProps {
  source: AgendaEntry;
  classes: readonly SchoolClass[];
  initialClassId: string;
  onClose: () => void;
}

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
        options={listClassOptions(classes)}
        value={classId}
        onChange={setClassId}
      />
      {!targets && <Skeleton />}
      {targets?.length === 0 && <Notice message={t('copy.noLessons')} />}
      {!!targets?.length && (
        <Section title={t('copy.target')}>
          <PagedRows
            items={targets}
            initialRowCount={12}
            renderItem={(target) => (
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
            )}
          />
        </Section>
      )}
    </Sheet>
  );
}
