import { useRef, useState, type ReactElement } from 'react';

import { AutoSaveField, Button, Notice, Sheet, TextField } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import { RecordHistory } from '../../components/sync/RecordHistory';
import { buildGradeChanges, parseGradeInput } from '../../domain/grading/gradeChanges';
import type { GradeTable } from '../../domain/grading/gradeTable';
import type { Assessment, Student } from '../../domain/records';
import { buildUpdate } from '../../domain/records/changes';
import { formatStudentName } from '../../domain/students';
import { useFormat } from '../../hooks/useFormat';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useSave } from '../../hooks/useSave';
import { useSaveOnInterruption } from '../../hooks/useSaveOnInterruption';
import { useTranslation } from '../../i18n/useTranslation';
import { useCellDescription } from './useCellDescription';

interface GradeDetailsSheetProps {
  table: GradeTable;
  student: Student;
  assessment: Assessment;
  onClose: () => void;
}

/** Edits one grade and its comment, and shows its earlier values. */
export function GradeDetailsSheet({
  table,
  student,
  assessment,
  onClose,
}: GradeDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const { formatDate } = useFormat();
  const { formatDecimal, formatInputHint } = useGradeFormat();
  const save = useSave();
  const { schoolClass } = table;
  const scale = schoolClass.gradeScale;
  const describeCell = useCellDescription(scale);
  const [draft, setDraft] = useState<string | null>(null);
  const [refusedDraft, setRefusedDraft] = useState<string>();
  const pendingSave = useRef<Promise<boolean>>(null);

  const cell = table.getCell(student, assessment);
  const { grade } = cell;
  const { text, pointsText } = describeCell(cell);
  const storedText = assessment.maxPoints || cell.status !== 'graded' ? pointsText : text;
  const input = draft ? parseGradeInput(draft, assessment, scale) : null;
  const isDraftRefused = draft === refusedDraft;

  const saveDraft = async (): Promise<boolean> => {
    if (draft === null) return true;
    if (draft !== '' && !input) {
      setRefusedDraft(draft);
      return false;
    }
    const target = { schoolClass, assessmentId: assessment.id, studentId: student.id, grade };
    // A press on Done blurs the field first. Both share one write, so that Undo reverts it.
    pendingSave.current ??= save((context) => buildGradeChanges(target, input, context), {
      undoMessage: t(input ? 'details.saved' : 'details.cleared'),
    });
    const isSaved = await pendingSave.current;
    pendingSave.current = null;
    if (isSaved) setDraft((currentDraft) => (currentDraft === draft ? null : currentDraft));
    return isSaved;
  };

  const changeDraft = (newText: string): void => {
    pendingSave.current = null;
    setDraft(newText.trimStart());
  };

  const closeSheet = useSaveOnInterruption(() => input && saveDraft(), onClose);

  const saveAndClose = async (): Promise<void> => {
    if (await saveDraft()) closeSheet();
  };

  return (
    <Sheet
      title={formatStudentName(student)}
      subtitle={`${assessment.title} · ${formatDate(assessment.date)}`}
      dirty={isDraftRefused}
      onClose={isDraftRefused ? closeSheet : () => void saveAndClose()}
      footer={<Button label={t('common:done')} onPress={saveAndClose} />}
    >
      {cell.status === 'otherScale' && (
        <Notice
          tone="warning"
          message={t('details.otherScale', {
            value: formatDecimal(cell.grade.value),
            scale: t(`scales.${cell.grade.scale ?? scale}`),
          })}
        />
      )}
      <TextField
        label={t(assessment.maxPoints ? 'points' : 'grade')}
        hint={formatInputHint(assessment, scale)}
        error={isDraftRefused ? t('outsideScale') : undefined}
        // The decimal pad lacks the + and - of a tendency.
        keyboardType={
          scale === '1-6' && !assessment.maxPoints ? 'numbers-and-punctuation' : 'decimal-pad'
        }
        selectTextOnFocus
        value={draft ?? storedText}
        onChangeText={changeDraft}
        onBlur={() => void saveDraft()}
      />
      <AutoSaveField
        label={t('details.comment')}
        multiline
        readOnly={!grade}
        placeholder={grade ? undefined : t('details.commentNeedsGrade')}
        value={grade?.comment ?? ''}
        onSave={(comment) => grade && save(() => [buildUpdate('grades', grade, { comment })])}
      />
      <ConflictEntries table="grades" record={grade} />
      {grade && <RecordHistory table="grades" record={grade} />}
    </Sheet>
  );
}
