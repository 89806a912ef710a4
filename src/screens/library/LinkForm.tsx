import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '../../components';
import { buildLinkFields, parseWebUrl } from '../../domain/materials';
import { buildInsert } from '../../domain/records/changes';
import { MAX_TITLE_LENGTH, webUrlSchema } from '../../domain/records/material';
import { useFormDraft } from '../../hooks/useDraft';
import { usePorts } from '../../hooks/usePorts';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';

const linkFormSchema = z.object({
  url: z
    .string()
    .transform((text) => parseWebUrl(text) ?? '')
    .pipe(webUrlSchema),
  title: z.string(),
});

interface LinkFormProps {
  onSaved: (materialId: string) => void;
  onDirtyChange: (isDirty: boolean) => void;
}

export function LinkForm({ onSaved, onDirtyChange }: LinkFormProps): ReactElement {
  const { t } = useTranslation('library');
  const { crypto } = usePorts();
  const save = useSave();
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { url: '', title: '' },
  });
  useFormDraft(['link'], form);
  const { control, handleSubmit, formState } = form;
  const { isDirty, isSubmitting } = formState;

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  const submitForm = handleSubmit(async ({ url, title }) => {
    const id = crypto.createUuid();
    if (await save(() => [buildInsert('materials', id, buildLinkFields(url, title))])) onSaved(id);
  });

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="url"
        label={t('link.url')}
        invalidMessage={t('link.invalidUrl')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('link.title')}
        maxLength={MAX_TITLE_LENGTH}
        onSubmitEditing={submitForm}
      />
      <Button label={t('link.submit')} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
