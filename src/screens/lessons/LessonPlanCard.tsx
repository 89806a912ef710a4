import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutoSaveField, Card } from '../../components';
import {
  buildLessonWrite,
  getPlan,
  type LessonPatch,
  type ScheduledLesson,
} from '../../domain/calendar';
import { MAX_TOPIC_LENGTH } from '../../domain/records/schedule';
import { useSave } from '../../hooks/useSave';

/** The texts and materials of a lesson. Each is saved as it is edited. */
export function LessonPlanCard({ lesson }: { lesson: ScheduledLesson }): ReactElement {
  const { t } = useTranslation('lessons');
  const save = useSave();
  const plan = getPlan(lesson.record);
  const savePatch = (patch: LessonPatch): Promise<boolean> =>
    save((context) => [buildLessonWrite(lesson, patch, context)]);

  return (
    <Card>
      <AutoSaveField
        label={t('plan.topic')}
        maxLength={MAX_TOPIC_LENGTH}
        value={plan.topic}
        onSave={(topic) => savePatch({ topic })}
      />
      <AutoSaveField
        label={t('plan.homework')}
        multiline
        value={plan.homework}
        onSave={(homework) => savePatch({ homework })}
      />
      <AutoSaveField
        label={t('plan.note')}
        multiline
        value={lesson.record?.note ?? ''}
        onSave={(note) => savePatch({ note })}
      />
    </Card>
  );
}
