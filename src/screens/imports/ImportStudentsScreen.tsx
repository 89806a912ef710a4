import { type ReactElement } from 'react';

import { findClassListSheet } from '../../domain/imports/classList';
import { useDraftState } from '../../hooks/useDraft';
import { useTranslation } from '../../i18n/useTranslation';
import type { ClassParamList } from '../../navigation/routes/classRoutes';
import { ChosenFile, FilePrompt } from './FileChooser';
import { SheetPicker } from './SheetPicker';
import { StudentPreview } from './StudentPreview';
import { useImportFile } from './useImportFile';

export function ImportStudentsScreen({ classId }: ClassParamList['ImportStudents']): ReactElement {
  const { t } = useTranslation('imports');
  const file = useImportFile(['listFile', classId], (sheets) => sheets);
  const [sheetName, setSheetName] = useDraftState(['listSheetName', classId], '');
  if (!file.loaded) return <FilePrompt file={file} kind="students" />;

  const sheets = file.loaded.content;
  const sheet = sheets.find(({ name }) => name === sheetName) ?? findClassListSheet(sheets);
  return (
    <StudentPreview
      key={`${file.loaded.key}/${sheet.name}`}
      title={t('students.title')}
      sheet={sheet}
      classId={classId}
    >
      <ChosenFile file={file} />
      <SheetPicker sheets={sheets} value={sheet} onChange={({ name }) => setSheetName(name)} />
    </StudentPreview>
  );
}
