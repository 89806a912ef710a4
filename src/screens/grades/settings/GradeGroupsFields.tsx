import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import {
  Button,
  Card,
  FormTextField,
  IconButton,
  MultiChoiceChips,
  Notice,
  Stack,
} from '../../../components';
import type { gradeGroupsFormSchema } from '../../../domain/grading/forms';
import { ASSESSMENT_TYPES } from '../../../domain/grading/scales';
import type { AssessmentType } from '../../../domain/records';
import { useTranslation } from '../../../i18n/useTranslation';

type Schema = typeof gradeGroupsFormSchema;

interface GradeGroupsFieldsProps {
  form: UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;
}

const MIN_GROUP_COUNT = 2;

export function GradeGroupsFields({ form }: GradeGroupsFieldsProps): ReactElement {
  const { t } = useTranslation('grades');
  const { control, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'groups' });
  const groups = useWatch({ control, name: 'groups' });
  const { errors, isSubmitted } = useFormState({ control });
  const typeOptions = ASSESSMENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));
  const hasUnassignedType = ASSESSMENT_TYPES.some(
    (type) => !groups.some(({ types }) => types.includes(type)),
  );

  // A type that is chosen in one group leaves the others.
  const assignTypes = (groupIndex: number, chosenTypes: AssessmentType[]): void => {
    groups.forEach(({ types }, index) => {
      const newTypes = ASSESSMENT_TYPES.filter((type) =>
        chosenTypes.includes(type)
          ? index === groupIndex
          : index !== groupIndex && types.includes(type),
      );
      setValue(`groups.${index}.types`, newTypes, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    });
  };

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <MultiChoiceChips
            label={t('settings.group', { number: index + 1 })}
            options={typeOptions}
            value={groups[index]?.types ?? []}
            error={errors.groups?.[index]?.types && t('settings.groupEmpty')}
            onChange={(types) => assignTypes(index, types)}
          />
          <Stack direction="row" gap="sm">
            <FormTextField
              control={control}
              name={`groups.${index}.share`}
              label={t('settings.share', { number: index + 1 })}
              invalidMessage={t('settings.shareInvalid')}
              inputMode="decimal"
              selectTextOnFocus
              containerStyle={styles.share}
            />
            {fields.length > MIN_GROUP_COUNT && (
              <IconButton
                icon="trash-outline"
                label={t('settings.removeGroup', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </Stack>
        </Card>
      ))}
      {hasUnassignedType && <Notice tone="error" message={t('settings.typeMissing')} />}
      {fields.length < ASSESSMENT_TYPES.length && (
        <Button
          variant="add"
          compact
          label={t('settings.addGroup')}
          onPress={() => append({ types: [], share: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
});
