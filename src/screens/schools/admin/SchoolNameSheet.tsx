import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Sheet } from '../../../components';
import {
  MAX_SCHOOL_NAME_LENGTH,
  requestSchemas,
  type RequestOf,
} from '../../../domain/schools/contract';
import { useAction } from '../../../hooks/useAction';
import { useFormDraft } from '../../../hooks/useDraft';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { callFunction } from '../../../store/schools/callFunction';
import { SchoolErrorNotice } from '../SchoolErrorNotice';

interface SchoolNameSheetProps {
  /** Null creates the school. */
  schoolName: string | null;
  onChanged: () => void;
  onClose: () => void;
}

export function SchoolNameSheet({
  schoolName,
  onChanged,
  onClose,
}: SchoolNameSheetProps): ReactElement {
  const { t } = useTranslation(['schools', 'common']);
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(requestSchemas.saveSchool),
    defaultValues: { name: schoolName ?? '' },
  });
  useFormDraft(['schoolName'], form);
  const { control, handleSubmit, formState } = form;
  const saving = useAction(async (request: RequestOf<'saveSchool'>) => {
    await dispatch(callFunction('saveSchool', request));
    onChanged();
    onClose();
  });
  const submitForm = (): Promise<void> => handleSubmit((request) => saving.run(request))();

  return (
    <Sheet
      title={t(schoolName === null ? 'admin.create' : 'admin.rename')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} loading={saving.isRunning} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('admin.name')}
        invalidMessage={t('admin.nameInvalid', { max: MAX_SCHOOL_NAME_LENGTH })}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <SchoolErrorNotice error={saving.error} />
    </Sheet>
  );
}
