import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  Button,
  CheckboxRow,
  FormTextField,
  MultiChoiceChips,
  RowGroup,
  Sheet,
  Stack,
} from '../../components';
import type { SeatingPlan } from '../../domain/records';
import { MAX_GRID_SIZE, seatingPlanSchema } from '../../domain/records/seatingPlan';
import type { LayoutFields } from '../../domain/seating/plans';
import { useFormDraft } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';

interface LayoutSheetProps {
  /** The id of the edited plan, or of the class that gets a new one. */
  subjectId: string;
  initialFields: LayoutFields;
  /** The plan whose seats a new layout may start with. */
  sourcePlan?: SeatingPlan;
  onSubmit: (fields: LayoutFields, sourcePlan?: SeatingPlan) => Promise<unknown>;
  /** Absent for a new layout. */
  onDelete?: () => unknown;
  onClose: () => void;
}

const sizeField = z.string().transform(Number).pipe(seatingPlanSchema.shape.rows);
const formSchema = seatingPlanSchema
  .pick({ name: true, aisles: true })
  .extend({ rows: sizeField, cols: sizeField });

export function LayoutSheet({
  subjectId,
  initialFields,
  sourcePlan,
  onSubmit,
  onDelete,
  onClose,
}: LayoutSheetProps): ReactElement {
  const { t } = useTranslation(['seating', 'common']);
  const [copiesSeats, setCopiesSeats] = useState(true);
  const { name, rows, cols, aisles } = initialFields;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, rows: String(rows), cols: String(cols), aisles },
  });
  useFormDraft(['seatingLayout', subjectId], form);
  const { control, formState, handleSubmit } = form;
  const columnCount = Math.min(Number(useWatch({ control, name: 'cols' })), MAX_GRID_SIZE);
  const aisleOptions = Array.from({ length: columnCount - 1 }, (_, col) => ({
    value: col,
    label: `${col + 1} | ${col + 2}`,
  }));
  const submitForm = handleSubmit((fields) =>
    onSubmit(fields, copiesSeats ? sourcePlan : undefined),
  );

  return (
    <Sheet
      title={t(onDelete ? 'form.edit' : 'form.new')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t(onDelete ? 'common:save' : 'form.create')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        invalidMessage={t('form.nameMissing')}
        selectTextOnFocus
      />
      <Stack direction="row" align="flex-start">
        {(['rows', 'cols'] as const).map((dimension) => (
          <FormTextField
            key={dimension}
            control={control}
            name={dimension}
            label={t(`form.${dimension}`)}
            invalidMessage={t('form.sizeInvalid')}
            inputMode="numeric"
            selectTextOnFocus
            containerStyle={styles.size}
          />
        ))}
      </Stack>
      {aisleOptions.length > 0 && (
        <Controller
          control={control}
          name="aisles"
          render={({ field }) => (
            <MultiChoiceChips
              label={t('form.aisles')}
              options={aisleOptions}
              value={field.value ?? []}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {sourcePlan && (
        <RowGroup>
          <CheckboxRow
            title={t('form.copySeats', { name: sourcePlan.name })}
            value={copiesSeats}
            onChange={setCopiesSeats}
          />
        </RowGroup>
      )}
      {onDelete && <Button variant="danger" compact label={t('form.delete')} onPress={onDelete} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  size: { flex: 1 },
});
