import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AutoSaveField, type TextFieldProps } from '../../components';
import { sizes, spacing } from '../../config/tokens';
import { buildLessonInput, type ScheduledLesson } from '../../domain/calendar';
import { MAX_TOPIC_LENGTH } from '../../domain/records/schedule';
import { useSave } from '../../hooks/useSave';

interface TopicFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hideLabel' | 'placeholder' | 'style'
> {
  lesson: ScheduledLesson;
}

/** A topic is one paragraph. It wraps, so that a long one can be read in a narrow column. */
export function TopicField({ lesson, style, ...props }: TopicFieldProps): ReactElement {
  const save = useSave();
  const saveTopic = (text: string): Promise<boolean> =>
    save((context) => [
      buildLessonInput(lesson, { topic: text.replace(/\s+/g, ' ').trim() }, context),
    ]);

  return (
    <AutoSaveField
      {...props}
      multiline
      numberOfLines={2}
      // react-native-web does not implement its successor, `submitBehavior`.
      blurOnSubmit
      onSubmitEditing={() => Keyboard.dismiss()}
      returnKeyType="done"
      maxLength={MAX_TOPIC_LENGTH}
      value={lesson.record?.topic ?? ''}
      onSave={saveTopic}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
