import type { ReactElement } from 'react';

import { AutoSaveField, type TextFieldProps } from '../../components';
import { buildLessonInput, type ScheduledLesson } from '../../domain/calendar';
import { MAX_TOPIC_LENGTH } from '../../domain/records/schedule';
import { useSave } from '../../hooks/useSave';

interface TopicFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hideLabel' | 'placeholder' | 'style'
> {
  lesson: ScheduledLesson;
}

export function TopicField({ lesson, ...props }: TopicFieldProps): ReactElement {
  const save = useSave();
  const saveTopic = (text: string): Promise<boolean> =>
    save((context) => [buildLessonInput(lesson, { topic: text.trim() }, context)]);

  return (
    <AutoSaveField
      {...props}
      wrap
      returnKeyType="done"
      maxLength={MAX_TOPIC_LENGTH}
      value={lesson.record?.topic ?? ''}
      onSave={saveTopic}
    />
  );
}
