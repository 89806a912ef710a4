import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Button, PagedRows, Screen, Section, Skeleton } from '../../components';
import {
  buildGradeImport,
  matchStudents,
  planGradeImport,
  type GradeRecords,
} from '../../domain/imports/gradeImport';
import {
  listGradeSheets,
  parseGradeSheet,
  type GradeColumn,
} from '../../domain/imports/gradeSheet';
import type { Sheet } from '../../domain/imports/sheet';
import { useDraftState } from '../../hooks/useDraft';
import { usePendingSave } from '../../hooks/usePendingSave';
import { useClassRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import type { ClassParamList } from '../../navigation/routes/classRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ChosenFile, FilePrompt } from './FileChooser';
import { GradeColumnRow } from './GradeColumnRow';
import { RejectedCells, UnmatchedStudents } from './GradeImportProblems';
import { SheetPicker } from './SheetPicker';
import { useImportFile } from './useImportFile';

export function ImportGradesScreen({ classId }: ClassParamList['ImportGrades']): ReactElement {
  const records = useClassRecords(classId, ['students', 'assessments', 'grades']);
  const { t } = useTranslation('imports');
  // The drafts of the file and of its preview must be restored in the same render.
  if (records) return <GradeFileImport records={records} />;
  return (
    <Screen title={t('grades.title')}>
      <Skeleton />
    </Screen>
  );
}

function GradeFileImport({ records }: { records: GradeRecords }): ReactElement {
  const classId = records.schoolClass.id;
  const file = useImportFile(['gradeFile', classId], listGradeSheets);
  const [sheetName, setSheetName] = useDraftState(['gradeSheetName', classId], '');
  if (!file.loaded) return <FilePrompt file={file} kind="grades" />;

  const sheets = file.loaded.content;
  const sheet = sheets.find(({ name }) => name === sheetName) ?? sheets[0];
  return (
    <GradePreview key={`${file.loaded.key}/${sheet.name}`} sheet={sheet} records={records}>
      <ChosenFile file={file} />
      <SheetPicker sheets={sheets} value={sheet} onChange={({ name }) => setSheetName(name)} />
    </GradePreview>
  );
}

interface GradePreviewProps {
  sheet: Sheet;
  records: GradeRecords;
  children: ReactNode;
}

function GradePreview({ sheet, records, children }: GradePreviewProps): ReactElement {
  const { t } = useTranslation('imports');
  const { popTo } = useAppNavigation();
  const { save, isSaving } = usePendingSave();
  const [gradeSheet, setGradeSheet] = useDraftState(['gradeSheet', records.schoolClass.id], () =>
    parseGradeSheet(sheet, records.schoolClass),
  );
  const [matches, setMatches] = useDraftState(['gradeMatches', records.schoolClass.id], () =>
    matchStudents(gradeSheet.studentRows, records),
  );
  const plan = useMemo(
    () => planGradeImport(gradeSheet, matches, records),
    [gradeSheet, matches, records],
  );
  const gradeCount = plan.columns.flatMap(({ cells }) => cells).length;

  const updateColumn = (updatedColumn: GradeColumn): void =>
    setGradeSheet({
      ...gradeSheet,
      columns: gradeSheet.columns.map((column) =>
        column.columnIndex === updatedColumn.columnIndex ? updatedColumn : column,
      ),
    });

  const importGrades = (): Promise<boolean> =>
    save((context) => buildGradeImport(plan, records, context), {
      undoMessage: t('grades.imported', { count: gradeCount }),
      onSaved: () => popTo('Class', { classId: records.schoolClass.id, tab: 'grades' }),
    });

  return (
    <Screen
      title={t('grades.title')}
      footer={
        <Button
          label={t('grades.import', { count: gradeCount })}
          disabled={gradeCount === 0}
          loading={isSaving}
          onPress={importGrades}
        />
      }
    >
      {children}
      <RejectedCells cells={plan.rejectedCells} skippedRows={gradeSheet.skippedRows} />
      <UnmatchedStudents
        rows={gradeSheet.studentRows}
        records={records}
        matches={matches}
        onChange={setMatches}
      />
      {gradeSheet.columns.length > 0 && (
        <Section title={t('grades.columns')}>
          <PagedRows
            initialRowCount={60}
            items={gradeSheet.columns}
            renderItem={(column) => (
              <GradeColumnRow key={column.columnIndex} column={column} onChange={updateColumn} />
            )}
          />
        </Section>
      )}
    </Screen>
  );
}
