import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  ChoiceChips,
  DateField,
  FormTextField,
  RowGroup,
  Sheet,
  Stack,
  SwitchRow,
} from '../../../components';
import { ASSESSMENT_TYPES } from '../../../domain/grading/scales';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAssessmentForm, type AssessmentFormOptions } from './useAssessmentForm';

/** Creates or edits an assessment. Every field has a default, so one tap can create it. */
export function AssessmentSheet(props: AssessmentFormOptions): ReactElement {
  const { assessment } = props;
  const { t } = useTranslation(['grades', 'common']);
  const { formatDecimal } = useGradeFormat();
  const { form, highestPoints, submitForm, closeSheet } = useAssessmentForm(props);
  const { control, formState } = form;
  const [type, maxPoints] = useWatch({ control, name: ['type', 'maxPoints'] });
  const inputProps = { control, onSubmitEditing: () => void submitForm() };

  return (
    <Sheet
      title={t(assessment ? 'assessment.edit' : 'assessment.new')}
      dirty={formState.isDirty}
      onClose={closeSheet}
      footer={
        <Button
          label={t(assessment ? 'common:save' : 'assessment.create')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        {...inputProps}
        name="title"
        label={t('assessment.title')}
        placeholder={t(`types.${type}`)}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChoiceChips
            label={t('assessment.type')}
            options={ASSESSMENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Stack direction="row" align="flex-start">
        {/* The id of a day's oral assessment derives from its date, so that date is fixed. */}
        {!assessment?.lessonDate && (
          <Controller
            control={control}
            name="date"
            render={({ field, fieldState }) => (
              <DateField
                label={t('assessment.date')}
                value={field.value}
                error={fieldState.error && t('assessment.dateInvalid')}
                onChange={field.onChange}
                containerStyle={styles.date}
              />
            )}
          />
        )}
        <FormTextField
          {...inputProps}
          name="weight"
          label={t('assessment.weight')}
          invalidMessage={t('assessment.weightInvalid')}
          inputMode="decimal"
          selectTextOnFocus
          containerStyle={styles.weight}
        />
      </Stack>
      <RowGroup>
        <SwitchRow
          title={t('assessment.usePoints')}
          subtitle={t('assessment.usePointsHint')}
          value={maxPoints !== null}
          onChange={(usesPoints) =>
            form.setValue('maxPoints', usesPoints ? '' : null, { shouldDirty: true })
          }
        />
      </RowGroup>
      {maxPoints !== null && (
        <FormTextField
          {...inputProps}
          name="maxPoints"
          label={t('assessment.maxPoints')}
          invalidMessage={t('assessment.maxPointsInvalid', {
            min: formatDecimal(Math.max(1, highestPoints)),
          })}
          inputMode="decimal"
          autoFocus={maxPoints === ''}
        />
      )}
      <FormTextField control={control} name="note" label={t('assessment.note')} multiline />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { flex: 3 },
  weight: { flex: 2 },
});
