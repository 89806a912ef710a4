import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Chip, FormTextField, Sheet, Stack, Text } from '../../../components';
import { listGradingKeyPresets } from '../../../domain/grading/gradingKeys';
import { gradingKeyFormSchema } from '../../../domain/grading/forms';
import type { Assessment } from '../../../domain/records';
import { buildUpdate } from '../../../domain/records/changes';
import type { GradingKey } from '../../../domain/records/grading';
import { useFormDraft } from '../../../hooks/useDraft';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useSave } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

interface GradingKeySheetProps {
  assessment: Assessment;
  gradingKey: GradingKey;
  onClose: () => void;
}

export function GradingKeySheet({
  assessment,
  gradingKey,
  onClose,
}: GradingKeySheetProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const { formatDecimal } = useGradeFormat();
  const save = useSave();
  const { scale } = gradingKey;

  const formatThresholds = (key: GradingKey): { value: number; minPercent: string }[] =>
    key.thresholds.map(({ value, minPercent }) => ({
      value,
      minPercent: formatDecimal(minPercent),
    }));
  const form = useForm({
    resolver: zodResolver(gradingKeyFormSchema),
    defaultValues: { thresholds: formatThresholds(gradingKey) },
  });
  useFormDraft(['gradingKey', assessment.id, scale], form);
  const { control, formState, handleSubmit } = form;
  const { fields, replace } = useFieldArray({ control, name: 'thresholds' });

  const submitForm = handleSubmit(({ thresholds }) =>
    save(() => [buildUpdate('assessments', assessment, { gradingKey: { scale, thresholds } })], {
      undoMessage: t('key.saved'),
      onSaved: onClose,
    }),
  );

  return (
    <Sheet
      title={t('key.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} loading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Text variant="caption" color="textSecondary">
        {t('key.hint')}
      </Text>
      <Stack direction="row" gap="sm" wrap>
        <Text variant="captionStrong">{t('key.usePreset')}</Text>
        {listGradingKeyPresets(scale).map(({ name, key }) => (
          <Chip
            key={name}
            label={t(`key.presets.${name}`)}
            onPress={() => replace(formatThresholds(key))}
          />
        ))}
      </Stack>
      <Stack direction="row" align="flex-start" wrap>
        {fields.map(({ id, value }, index) => (
          <FormTextField
            key={id}
            control={control}
            name={`thresholds.${index}.minPercent`}
            label={t('key.minPercent', { grade: value })}
            invalidMessage={t('key.invalid')}
            inputMode="decimal"
            selectTextOnFocus
            containerStyle={styles.threshold}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  threshold: { width: '30%' },
});
