import type { ReactElement } from 'react';

import { AutoSaveField, Card } from '../../components';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { RichTextEditor } from '../../components/richText/RichTextEditor';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import {
  buildLessonInput,
  getPlan,
  type LessonPatch,
  type ScheduledLesson,
} from '../../domain/calendar';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { LessonMaterials } from '../library/LessonMaterials';
import { TopicField } from './TopicField';

/** The texts and materials of a lesson. Each is saved as it is edited. */
export function LessonPlanCard({ lesson }: { lesson: ScheduledLesson }): ReactElement {
  const { t } = useTranslation('lessons');
  const save = useSave();
  const plan = getPlan(lesson.record);
  const savePatch = (patch: LessonPatch): Promise<boolean> =>
    save((context) => [buildLessonInput(lesson, patch, context)]);

  return (
    <Card>
      <ConflictEntries table="lessons" record={lesson.record} />
      <TopicField label={t('plan.topic')} lesson={lesson} />
      <RichTextEditor
        label={t('plan.content')}
        value={plan.content}
        onSave={(content) => savePatch({ content })}
      />
      <FieldFrame label={t('plan.materials')}>
        <LessonMaterials
          materialIds={plan.materialIds}
          onChange={(materialIds) => savePatch({ materialIds })}
        />
      </FieldFrame>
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
