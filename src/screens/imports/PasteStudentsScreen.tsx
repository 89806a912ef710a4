import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { Card, TextField } from '../../components';
import { parseDelimitedText } from '../../domain/imports/delimitedText';
import { ImportError, type Sheet } from '../../domain/imports/sheet';
import { useDraftState } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';
import type { ClassParamList } from '../../navigation/routes/classRoutes';
import { StudentPreview } from './StudentPreview';

function parsePastedText(text: string): { sheet: Sheet; error?: ImportError } {
  try {
    return { sheet: parseDelimitedText(text) };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { sheet: parseDelimitedText(''), error };
  }
}

export function PasteStudentsScreen({ classId }: ClassParamList['PasteStudents']): ReactElement {
  const { t } = useTranslation('imports');
  const [text, setText] = useDraftState(['pastedList', classId], '');
  const deferredText = useDeferredValue(text);
  const { sheet, error } = useMemo(() => parsePastedText(deferredText), [deferredText]);

  return (
    <StudentPreview title={t('paste.title')} sheet={sheet} classId={classId}>
      <Card>
        <TextField
          label={t('paste.label')}
          hint={t('paste.hint')}
          error={error && t(`errors.${error.code}`, { rowNumber: error.rowNumber })}
          value={text}
          onChangeText={setText}
          multiline
          numberOfLines={6}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
    </StudentPreview>
  );
}
