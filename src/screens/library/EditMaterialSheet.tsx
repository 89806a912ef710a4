import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  ChoiceChips,
  FormTextField,
  IconButton,
  MultiChoiceChips,
  Sheet,
} from '../../components';
import { addTags, hasFile } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { buildUpdate } from '../../domain/records/changes';
import { pickEditedFields } from '../../domain/records/editedFields';
import {
  MATERIAL_TYPES,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  materialSchema,
} from '../../domain/records/material';
import { useFormDraft } from '../../hooks/useDraft';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { DeleteMaterialButton } from './DeleteMaterialButton';

const formSchema = materialSchema
  .pick({ title: true, type: true, tags: true })
  .extend({ newTag: z.string() });

const FILE_TYPES = MATERIAL_TYPES.filter((type) => type !== 'link');

interface EditMaterialSheetProps {
  /** The material as it was when the sheet opened. Only fields edited since then are saved. */
  material: Material;
  knownTags: readonly string[];
  onClose: () => void;
}

export function EditMaterialSheet({
  material,
  knownTags,
  onClose,
}: EditMaterialSheetProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const save = useSave();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: material.title, type: material.type, tags: material.tags, newTag: '' },
  });
  useFormDraft(['material', material.id], form);
  const { control, handleSubmit, formState, getValues, resetField } = form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: tags, onChange: setTags } = useController({ control, name: 'tags' }).field;
  const tagOptions = [...new Set([...knownTags, ...tags])].map((tag) => ({
    value: tag,
    label: tag,
  }));

  const addNewTag = (): void => {
    setTags(addTags(tags, getValues('newTag'), knownTags));
    resetField('newTag');
  };

  const submitForm = handleSubmit(async ({ newTag, ...values }) => {
    const fields = { ...values, tags: addTags(values.tags, newTag, knownTags) };
    const patch = pickEditedFields(material, fields);
    if (await save(() => [buildUpdate('materials', material, patch)])) onClose();
  });

  return (
    <Sheet
      title={t('edit.heading')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} loading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('edit.title')}
        invalidMessage={t('edit.titleRequired')}
        maxLength={MAX_TITLE_LENGTH}
        onSubmitEditing={submitForm}
      />
      {hasFile(material) && (
        <ChoiceChips
          label={t('type')}
          options={FILE_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      )}
      {tagOptions.length > 0 && (
        <MultiChoiceChips label={t('tags')} options={tagOptions} value={tags} onChange={setTags} />
      )}
      <FormTextField
        control={control}
        name="newTag"
        label={t('edit.newTag')}
        icon="pricetag-outline"
        maxLength={MAX_TAG_LENGTH}
        blurOnSubmit={false}
        onSubmitEditing={addNewTag}
        trailing={
          <IconButton icon="add" color="primary" label={t('edit.addTag')} onPress={addNewTag} />
        }
      />
      <DeleteMaterialButton material={material} onDeleted={onClose} />
    </Sheet>
  );
}
