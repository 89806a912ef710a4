import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Sheet } from '../../components';
import {
  buildPeriodCancellation,
  findParallelClass,
  hasPlan,
  type LessonBlock,
  type ScheduledLesson,
} from '../../domain/calendar';
import { buildLessonDeletion } from '../../domain/lessonAttendance';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useActiveClasses, useClassRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import type { LessonTab } from '../../navigation/routes/lessonRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CopyPlanSheet } from './CopyPlanSheet';
import { getLessonParams } from './lessonParams';
import type { OpenLesson } from './useOpenLesson';

interface LessonMenuProps {
  lesson: OpenLesson;
  tab: LessonTab;
  onClose: () => void;
}

export function LessonMenu({ lesson, tab, onClose }: LessonMenuProps): ReactElement {
  const { entry, lastEntry, laterEntries } = lesson;
  const { classId } = entry;
  const [nextEntry] = laterEntries;
  const { t } = useTranslation(['lessons', 'common']);
  const { formatDate } = useFormat();
  const { confirm } = useFeedback();
  const { navigate, goBack } = useAppNavigation();
  const save = useSave();
  const records = useClassRecords(classId, ['students', 'absences']);
  const otherClasses = useActiveClasses()?.filter(({ id }) => id !== classId) ?? [];
  const parallelClass = findParallelClass(entry.schoolClass, otherClasses);
  const [isCopying, setIsCopying] = useState(false);

  if (isCopying && parallelClass) {
    return (
      <CopyPlanSheet
        source={entry}
        classes={otherClasses}
        initialClassId={parallelClass.id}
        onClose={onClose}
      />
    );
  }

  const closeAndRun = (action: () => unknown) => (): void => {
    onClose();
    action();
  };
  const getLinkProps = (block: LessonBlock): { subtitle: string; onPress: () => void } => ({
    subtitle: formatDate(block.date, 'weekdayDayMonth'),
    onPress: closeAndRun(() => navigate('Lesson', getLessonParams(block, tab))),
  });
  const cancelPeriod = (half: ScheduledLesson): Promise<boolean> =>
    save((context) => buildPeriodCancellation(entry, half, context), {
      undoMessage: t('statusSaved.cancelled'),
    });
  const deleteLesson = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('menu.deleteTitle'),
      message: t('menu.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed || !records) return;
    const isDeleted = await save((context) => buildLessonDeletion(records, entry, context), {
      undoMessage: t('menu.deleted'),
    });
    if (isDeleted) goBack();
  };
  const cancellableHalves =
    entry.lessons.length > 1 && entry.status !== 'cancelled' ? entry.lessons : [];

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <RowGroup>
        {lastEntry && (
          <Row dense icon="arrow-back" title={t('menu.previous')} {...getLinkProps(lastEntry)} />
        )}
        {nextEntry && (
          <Row dense icon="arrow-forward" title={t('menu.next')} {...getLinkProps(nextEntry)} />
        )}
        <Row
          dense
          icon="list-outline"
          title={t('run.title')}
          onPress={closeAndRun(() => navigate('ClassLessons', { classId }))}
        />
        <Row
          dense
          icon="people-outline"
          title={t('menu.openClass')}
          onPress={closeAndRun(() => navigate('Class', { classId }))}
        />
        {parallelClass && hasPlan(entry.primary.record) && (
          <Row
            dense
            icon="copy-outline"
            title={t('copy.title')}
            onPress={() => setIsCopying(true)}
          />
        )}
        {cancellableHalves.map((half) => (
          <Row
            key={half.period}
            dense
            icon="close-circle-outline"
            tone="neutral"
            title={t('menu.cancelPeriod', { period: half.period })}
            onPress={closeAndRun(() => cancelPeriod(half))}
          />
        ))}
        {!entry.primary.slot && (
          <Row
            dense
            icon="trash-outline"
            tone="error"
            title={t('menu.delete')}
            onPress={deleteLesson}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
